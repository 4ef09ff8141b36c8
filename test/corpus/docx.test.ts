import { readFileSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

import { summarizeImport } from '@/lib/docx/import/summarizeImport';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import { renderEquation } from '@/lib/math/renderEquation';
import { createEquation, createParagraph } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import { createPrintable, exportPrintable } from '@/test/support/docxExport';
import { importValidDocx } from '@/test/support/docxFiles';

function readCorpusFile(relativePath: string) {
  return readFileSync(path.join(String(process.env.CORPUS_DIR), relativePath));
}

const entries = JSON.parse(readCorpusFile('manifest.json').toString()).files.filter((entry) =>
  entry.path.startsWith('docx/'),
);

/** Reads the body's words with regular expressions, independently of the importer. */
async function readBodyWords(bytes: Uint8Array) {
  const xml = await (await JSZip.loadAsync(bytes)).file('word/document.xml').async('string');
  const tokens = xml
    .replace(/<mc:Fallback>.*?<\/mc:Fallback>/gs, '')
    .matchAll(
      /<w:t(?: [^>]*)?>([^<]*)|<\/w:p>|<(?:w:(?:tab|br|sym|drawing|pict|object|fldChar|\w+Reference)|m:oMath)\b/g,
    );
  const text = [...tokens].map(([, runText]) => runText ?? ' ').join('');
  return text.replace(/&\w+;/g, ' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

describe.each(entries)('$path', ({ path: filePath, expected }) => {
  const bytes = readCorpusFile(filePath);
  let imported: Awaited<ReturnType<typeof importValidDocx>>;
  const countLosses = (kind: string) =>
    imported.losses.find((loss) => loss.kind === kind)?.count ?? 0;

  beforeAll(async () => {
    imported = await importValidDocx(bytes);
  });

  test('loses no body word', async () => {
    const words = await readBodyWords(bytes);

    const lostWords = [...new Set(words)].filter(
      (word) =>
        imported.text.split(word).length - 1 < words.filter((other) => other === word).length,
    );

    expect(words.length).toBeGreaterThanOrEqual(expected.wordCount);
    expect(lostWords).toEqual([]);
  });

  test('has the equations, tables and columns of the manifest', () => {
    expect(imported.equations).toHaveLength(expected.equationCount);
    expect(imported.tableCount).toBe(expected.tableCount);
    expect(imported.columnCounts).toEqual(expected.columnsPerSection);
  });

  test('has the list items of the manifest', () => {
    expect(findNodes(imported.body, 'listItem')).toHaveLength(expected.listItemCount);
  });

  // The manifest counts only the body, and the import adds headers, footers and EQ fields.
  test('keeps or reports every picture and embedded object', () => {
    expect(imported.pictureCount + countLosses('picture')).toBeGreaterThanOrEqual(
      expected.imageCount,
    );
    expect(countLosses('equationObject') + countLosses('embeddedObject')).toBeGreaterThanOrEqual(
      expected.oleObjectCount,
    );
  });

  test('gives equations that render and open in the maths keyboard', () => {
    expect(
      imported.equations.filter((latex) => renderEquation(latex, false).status !== 'rendered'),
    ).toEqual([]);
    expect(() => imported.equations.map(parseLatex)).not.toThrow();
  });

  test('keeps the text of its pages through a second export and import', async () => {
    const removeEquations = (text: string) => text.replace(/\$[^$\n]+\$/g, '$');

    const reopened = await importValidDocx(
      await exportPrintable({ ...imported.content, title: '' }),
    );

    const pageText = summarizeImport({ ...imported, losses: [] }).text;
    expect(removeEquations(reopened.text)).toBe(removeEquations(pageText));
  });
});

test('every LaTeX expression in the corpus still renders after export and import', async () => {
  const expressions: string[] = JSON.parse(readCorpusFile('latex/expressions.json').toString());
  const isRendered = (latex: string) => renderEquation(latex, false).status === 'rendered';
  const paragraphs = expressions.map((latex) => createParagraph([createEquation(latex)]));

  const { equations } = await importValidDocx(await exportPrintable(createPrintable(paragraphs)));

  expect(equations.map(isRendered)).toEqual(expressions.map(isRendered));
});
