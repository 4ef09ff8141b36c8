import type { SeedWriters } from './seed';

export const editorSeeds: SeedWriters = {};
