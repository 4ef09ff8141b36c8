import type { SeedWriters } from './seed';

export const toolSeeds: SeedWriters = {};
