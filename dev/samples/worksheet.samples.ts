import { openApp } from '@/dev/browser/appPage';

import type { Sample } from './sample';

export const samples: Sample[] = [
  {
    name: 'primary-worksheet',
    formats: ['pdf', 'docx'],
    openPreview: (page) =>
      openApp(page, { path: '/papers/primary-worksheet/preview', seed: 'primary-worksheet' }),
  },
];
