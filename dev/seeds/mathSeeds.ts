import type { SeedWriters } from './seed';

export const mathSeeds: SeedWriters = {};
