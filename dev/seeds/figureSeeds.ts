import type { SeedWriters } from './seed';

export const figureSeeds: SeedWriters = {};
