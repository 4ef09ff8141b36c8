import type { SeedWriters } from './seed';

export const bankSeeds: SeedWriters = {};
