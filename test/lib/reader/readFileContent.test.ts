import { BYTES_PER_MB } from '@/lib/office/limits';
import { findFileFormat } from '@/lib/reader/fileFormat';
import { readFileContent } from '@/lib/reader/readFileContent';
import { generateTestId } from '@/test/support/factories';

test.each([
  ['NOTES.PDF', 'application/octet-stream', 'pdf'],
  ['marks.csv', 'application/vnd.ms-excel', 'csv'],
  ['DOC-20270109-WA0003.', 'application/pdf', 'pdf'],
  ['notes', 'text/plain; charset=utf-8', 'txt'],
  ['song.mp3', 'audio/mpeg', undefined],
])('takes %s of type %s as %s', (name, mimeType, expected) => {
  expect(findFileFormat({ name, mimeType, sizeBytes: 1 })).toBe(expected);
});

test.each(Object.entries({ pdf: 100, docx: 20, xlsx: 20, pptx: 20, csv: 5, txt: 5 }))(
  'refuses a %s file over %i MB without reading it',
  async (extension, limitMb) => {
    const file = {
      name: `large.${extension}`,
      mimeType: '',
      sizeBytes: limitMb * BYTES_PER_MB + 1,
    };
    const readBytes = jest.fn();

    await expect(
      readFileContent(file, readBytes, { generateId: generateTestId }),
    ).rejects.toMatchObject({ code: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  },
);
