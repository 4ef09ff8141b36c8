import { openApp } from '@/dev/browser/appPage';

import type { Sample } from './sample';

export const samples: Sample[] = [
  {
    name: 'geometry',
    formats: ['pdf', 'docx'],
    openPreview: (page) => openApp(page, { path: '/papers/geometry/preview', seed: 'geometry' }),
  },
];
