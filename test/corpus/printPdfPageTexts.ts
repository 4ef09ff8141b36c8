/** Runs the app's PDF text extraction outside Jest, which cannot load pdf.js's ES modules. */
import { readFileSync } from 'node:fs';

import { loadPdf } from '@/components/dom/reader/loadPdf';

const [filePath, password] = process.argv.slice(2);
const bytes = readFileSync(filePath);

void loadPdf({
  readSource: async () => ({ sizeBytes: bytes.length, password }),
  readRange: async (startOffset, endOffset) => bytes.toString('base64', startOffset, endOffset),
  reportProgress: async () => undefined,
}).then(({ pages }) => console.log(JSON.stringify(pages.map(({ text }) => text))));
