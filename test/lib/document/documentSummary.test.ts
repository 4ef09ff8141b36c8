import { createDocumentRecord } from '@/lib/document/document';
import { summarizeDocument } from '@/lib/document/documentSummary';
import {
  convertPlainText,
  createBulletList,
  createParagraph,
  createRichText,
} from '@/lib/richText/builders';

function summarizeText(text: string, title = '') {
  return summarizeDocument(
    createDocumentRecord(() => 'notes', 0, { title, body: convertPlainText(text) }),
  );
}

test('keeps a given title', () => {
  expect(summarizeText('Light', 'Optics').title).toBe('Optics');
});

test('takes the first line with text as a missing title', () => {
  expect(summarizeText('\n  \nप्रकाश  का परावर्तन\nRead this.').title).toBe('प्रकाश का परावर्तन');
});

test('shortens a long first line at the end of a word', () => {
  expect(summarizeText('reflection '.repeat(20)).title).toBe('reflection '.repeat(5).trim());
});

test('shortens a first line without spaces to 60 characters', () => {
  expect(summarizeText('光'.repeat(100)).title).toBe('光'.repeat(60));
});

test('leaves an empty document untitled', () => {
  expect(summarizeText('').title).toBe('');
});

test('starts the excerpt after a first line that is the title', () => {
  expect(summarizeText('Light\nRead this.').excerpt).toBe('Read this.');
});

test('keeps an only line as the excerpt', () => {
  expect(summarizeText('Light').excerpt).toBe('Light');
});

test('starts the excerpt after a first line that was shortened to the title', () => {
  expect(summarizeText(`${'reflection '.repeat(7)}\nRead this.`).excerpt).toBe('Read this.');
});

test('takes only the first item of a leading list as the title', () => {
  const body = createRichText([
    createBulletList([[createParagraph('Light')], [createParagraph('Sound')]]),
  ]);

  expect(summarizeDocument(createDocumentRecord(() => 'notes', 0, { body })).title).toBe('Light');
});
