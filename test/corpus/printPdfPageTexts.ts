/** Runs the app's PDF text extraction outside Jest, which cannot load pdf.js's ES modules. */
import { readFileSync } from 'node:fs';

import { extractPageTexts } from '@/components/dom/reader/extractPageTexts';

const [filePath, password] = process.argv.slice(2);
const bytes = readFileSync(filePath);

void extractPageTexts({
  readSource: async () => ({ sizeBytes: bytes.length, password }),
  readRange: async (startOffset, endOffset) => bytes.toString('base64', startOffset, endOffset),
  reportProgress: async () => undefined,
}).then((pageTexts) => console.log(JSON.stringify(pageTexts)));
