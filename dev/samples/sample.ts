import type { Page } from '@playwright/test';

/** Each `*.samples.ts` file exports `samples`, a list of these. */
export interface Sample {
  name: string;
  formats: ('pdf' | 'docx')[];
  /** Goes from a page with empty storage to the sample's preview screen. */
  openPreview(page: Page): Promise<void>;
}
