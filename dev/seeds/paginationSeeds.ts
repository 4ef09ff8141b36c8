import type { SeedWriters } from './seed';

export const paginationSeeds: SeedWriters = {};
