import { writeSampleFigures } from './sampleFigures';
import type { SeedWriters } from './seed';

export const figureSeeds: SeedWriters = { sample: writeSampleFigures, large: writeSampleFigures };
