import type { SeedWriters } from './seed';

export const paperSeeds: SeedWriters = {};
