import type { SeedWriters } from './seed';

export const plannerSeeds: SeedWriters = {};
