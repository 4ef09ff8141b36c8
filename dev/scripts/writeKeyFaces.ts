/** Renders the maths keys ahead of time, so that the keyboard opens without MathJax. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderKeyFaces } from '@/dev/math/renderKeyFaces';

const outputPath = path.join(__dirname, '../../assets/mathKeyFaces.json');
writeFileSync(outputPath, `${JSON.stringify(renderKeyFaces(), null, 2)}\n`);
