import { openApp } from '@/dev/browser/appPage';

import type { Sample } from './sample';

export const samples: Sample[] = ['handout', 'columns'].map((name) => ({
  name,
  formats: ['pdf', 'docx'],
  openPreview: (page) => openApp(page, { path: `/documents/${name}/preview`, seed: 'sample' }),
}));
