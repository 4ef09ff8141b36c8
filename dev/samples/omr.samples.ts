import { openOmrSheet } from '@/dev/browser/toolPages';

import type { Sample } from './sample';

function defineSample(title: string, questionCount: number, idDigitCount: number): Sample {
  return {
    name: `omr-${questionCount}`,
    formats: ['pdf'],
    openPreview: (page) =>
      openOmrSheet(page, {
        Title: title,
        Questions: String(questionCount),
        'Options per question': '4',
        'ID digits': String(idDigitCount),
      }),
  };
}

export const samples: Sample[] = [
  defineSample('Class 10 science quiz', 50, 6),
  defineSample('Entrance mock test 4', 200, 10),
];
