import type { SeedWriters } from './seed';

export const documentSeeds: SeedWriters = {};
