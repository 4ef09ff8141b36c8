import { openOfficeArchive } from '@/lib/office/archive';
import { describeFileFormatError } from '@/lib/office/fileFormatError';
import { BYTES_PER_MB } from '@/lib/office/limits';
import { findMainPartPath, readRelationships } from '@/lib/office/relationships';
import { createCompoundFile, createZip } from '@/test/support/docxFiles';

const ENTRY_FLAGS_OFFSET = 8;
const ENTRY_SIZE_OFFSET = 24;

/** Creates an archive of one part and overwrites a field of its central directory entry. */
async function createEditedZip(fieldOffset: number, value: number) {
  const bytes = Buffer.from(await createZip({ 'part.xml': '<a>content</a>' }));
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return new Uint8Array(bytes);
}

async function readPart(bytes: Uint8Array) {
  return (await openOfficeArchive(bytes)).readXml('part.xml');
}

test.each([
  ['an empty file', 'empty', () => new Uint8Array()],
  ['a file over 20 MB', 'tooLarge', () => new Uint8Array(20 * BYTES_PER_MB + 1)],
  ['a .doc file', 'legacyFormat', () => createCompoundFile('WordDocument')],
  ['an encrypted package', 'passwordProtected', () => createCompoundFile('EncryptedPackage')],
  ['an encrypted ZIP entry', 'passwordProtected', () => createEditedZip(ENTRY_FLAGS_OFFSET, 1)],
  ['a PDF file', 'wrongFormat', () => Buffer.from('%PDF-1.7')],
  ['a file without its end', 'truncated', async () => (await createZip({ a: 'b' })).slice(0, -10)],
  [
    'an archive of over 100 MB unpacked',
    'unpackedTooLarge',
    () => createEditedZip(ENTRY_SIZE_OFFSET, 101 * BYTES_PER_MB),
  ],
  [
    'an XML part over 20 MB',
    'unpackedTooLarge',
    () => createEditedZip(ENTRY_SIZE_OFFSET, 21 * BYTES_PER_MB),
  ],
  ['a part that understates its size', 'corrupt', () => createEditedZip(ENTRY_SIZE_OFFSET, 3)],
  ['a missing part', 'corrupt', () => createZip({ 'other.xml': '<a/>' })],
  ['malformed XML', 'corrupt', () => createZip({ 'part.xml': '<a><b></a>' })],
])('refuses %s as %s', async (_, code, createBytes) => {
  await expect(readPart(await createBytes())).rejects.toMatchObject({
    name: 'FileFormatError',
    code,
  });
});

test('refuses a part with one changed byte', async () => {
  const bytes = await createZip({ 'part.xml': '<a>15 marks</a>' });
  bytes[Buffer.from(bytes).indexOf('15 marks')] = '7'.charCodeAt(0);

  await expect(readPart(bytes)).rejects.toMatchObject({ code: 'corrupt' });
});

test('finds a part whatever its case and path separator', async () => {
  const archive = await openOfficeArchive(await createZip({ 'Word\\Document.xml': '<a>text</a>' }));

  expect((await archive.readXml('word/document.xml')).text).toBe('text');
});

test('resolves relative and absolute targets, and omits external ones', async () => {
  const archive = await openOfficeArchive(
    await createZip({
      'ppt/slides/_rels/slide1.xml.rels': `<Relationships>
        <Relationship Id="a" Type="types/image" Target="../media/1.png"/>
        <Relationship Id="b" Type="types/image" Target="/media/2.png"/>
        <Relationship Id="c" Type="types/image" Target="3.png" TargetMode="External"/>
      </Relationships>`,
    }),
  );

  expect(await readRelationships(archive, 'ppt/slides/slide1.xml')).toEqual([
    { id: 'a', type: 'image', path: 'ppt/media/1.png' },
    { id: 'b', type: 'image', path: 'media/2.png' },
  ]);
});

test('refuses a ZIP file that is not an Office package', async () => {
  const archive = await openOfficeArchive(await createZip({ 'notes.txt': 'text' }));

  await expect(findMainPartPath(archive)).rejects.toMatchObject({ code: 'wrongFormat' });
});

test('states the limit in the message for an oversized archive', () => {
  expect(describeFileFormatError({ code: 'unpackedTooLarge' })).toContain('100 MB');
});
