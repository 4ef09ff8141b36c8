import { createSamplePdf, NOTES_PAGES } from '@/dev/files/samplePdf';
import { createMarkRows, MEETING_NOTES } from '@/dev/files/sampleTexts';
import { createOmrTemplate, type OmrTemplate } from '@/lib/omr/omrTemplate';
import { writeOmrTemplate } from '@/lib/storage/omrTemplateRepository';
import { writeRecentFile } from '@/lib/storage/recentFileRepository';

import type { SeedWriters } from './seed';

const DAY_MS = 24 * 60 * 60 * 1000;

const OMR_TEMPLATES: Partial<OmrTemplate>[] = [
  { id: 'omr-50', title: 'Class 10 science quiz' },
  {
    id: 'omr-200',
    title: 'Entrance mock test 4',
    questionCount: 200,
    idDigitCount: 10,
    columnCount: 5,
  },
];

export const toolSeeds: SeedWriters = {
  async sample(transaction, { fileStore, generateId, getCurrentTime }) {
    for (const fields of OMR_TEMPLATES) {
      await writeOmrTemplate(transaction, createOmrTemplate(generateId, getCurrentTime(), fields));
    }

    const bytesByName = {
      'Light, chapter notes.pdf': createSamplePdf(NOTES_PAGES),
      'Class 10 A marks.csv': new TextEncoder().encode(createMarkRows(40).join('\n')),
      'Staff meeting.txt': new TextEncoder().encode(MEETING_NOTES),
    };
    for (const [index, [name, bytes]] of Object.entries(bytesByName).entries()) {
      const id = `sample${name.slice(name.lastIndexOf('.'))}`;
      await fileStore.writeBytes(`recent/${id}`, bytes);
      await writeRecentFile(transaction, {
        id,
        name,
        filePath: `recent/${id}`,
        mimeType: 'application/octet-stream',
        sizeBytes: bytes.length,
        openedAt: getCurrentTime() - index * DAY_MS,
      });
    }
  },
};
