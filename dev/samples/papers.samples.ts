import type { Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';

import type { Sample } from './sample';

function definePaperSample(
  name: string,
  paperId = name,
  chooseCopy?: (page: Page) => Promise<void>,
): Sample {
  return {
    name,
    formats: ['pdf', 'docx'],
    async openPreview(page) {
      await openApp(page, { path: `/papers/${paperId}/preview`, seed: 'sample' });
      await chooseCopy?.(page);
    },
  };
}

export const samples: Sample[] = [
  definePaperSample('class-test'),
  definePaperSample('hindi-paper'),
  definePaperSample('long-question'),
  definePaperSample('board-exam'),
  definePaperSample('board-exam-key', 'board-exam', (page) =>
    page.getByRole('radio', { name: 'Answer key' }).tap(),
  ),
  definePaperSample('board-exam-set-b', 'board-exam', async (page) => {
    await tapButton(page, 'Set A');
    await page.getByRole('radio', { name: 'Set B' }).tap();
  }),
  definePaperSample('coaching-test'),
];
