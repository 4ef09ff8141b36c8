import type { SeedWriters } from './seed';

export const syllabusSeeds: SeedWriters = {};
