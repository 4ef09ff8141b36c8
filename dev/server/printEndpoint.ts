/** The dev server answers a POST of `{ html, widthPt, heightPt }` here with a PDF. */
export const PRINT_ENDPOINT = '/dev-print';

export interface PrintJob {
  html: string;
  widthPt: number;
  heightPt: number;
}
