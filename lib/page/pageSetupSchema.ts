import { z } from 'zod';

import { PAGE_SIZES, PRINT_FONTS, type PageSetup } from './pageSetup';

/** Kept out of `pageSetup.ts`, so that no WebView has to load zod. */
export const pageSetupSchema = z.object({
  pageSize: z.enum(PAGE_SIZES),
  marginsPt: z.object({ top: z.number(), right: z.number(), bottom: z.number(), left: z.number() }),
  font: z.enum(PRINT_FONTS),
  fontSizePt: z.number(),
}) satisfies z.ZodType<PageSetup>;
