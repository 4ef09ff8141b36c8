import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { CropRegion } from '@/lib/picture/cropRegion';

/** Content that leaves a placeholder in the text. */
export const PLACEHOLDER_KINDS = [
  'equationObject',
  'embeddedObject',
  'picture',
  'shape',
  'chart',
] as const;
export type PlaceholderKind = (typeof PLACEHOLDER_KINDS)[number];

/** In the order of the report: missing content, then moved content, then appearance. */
const LOSS_KINDS = [
  ...PLACEHOLDER_KINDS,
  'hiddenText',
  'legacyFont',
  'strikethrough',
  'comment',
  'trackedChange',
  'textBox',
  'header',
  'footer',
  'note',
  'nestedTable',
  'hyperlink',
  'picturePosition',
  'pictureTransform',
  'numberFormat',
  'columnLayout',
  'pageLayout',
  'font',
  'textAppearance',
  'tableStyle',
] as const;
export type LossKind = (typeof LOSS_KINDS)[number];

export interface ImportLoss {
  kind: LossKind;
  count: number;
  /** For `hiddenText`: what each paragraph hid, which only the report shows. */
  texts?: string[];
}

export interface ImportedPicture {
  /** The path that the body's picture nodes refer to. Nothing is stored there yet. */
  filePath: string;
  mimeType: string;
  bytes: Uint8Array;
  /** The part of the image that the document shows, when it is cropped. */
  region?: CropRegion;
}

export interface ImportedDocx {
  content: Omit<PrintableDocument, 'title'>;
  pictures: ImportedPicture[];
  losses: ImportLoss[];
}

export function countLostItems(losses: ImportLoss[]): number {
  return losses.reduce((sum, { count }) => sum + count, 0);
}

/** Totals `losses` by kind, in the order of `LOSS_KINDS`. */
export function groupLosses(losses: ImportLoss[]): ImportLoss[] {
  return LOSS_KINDS.map((kind) => {
    const matches = losses.filter((loss) => loss.kind === kind);
    const texts = matches.flatMap((loss) => loss.texts ?? []);
    return { kind, count: countLostItems(matches), ...(texts.length > 0 && { texts }) };
  }).filter(({ count }) => count > 0);
}
