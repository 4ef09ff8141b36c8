export interface SlideParagraph {
  kind: 'paragraph';
  text: string;
  /** A bullet or a list number, or empty. */
  marker: string;
  indentLevel: number;
}

export interface SlideTable {
  kind: 'table';
  rows: { text: string; columnSpan: number }[][];
}

export interface SlidePicture {
  kind: 'picture';
  description: string;
  aspectRatio: number;
  /** The picture's share of the slide's width. */
  widthRatio: number;
  /** Unpacks the picture only when its slide is shown. */
  readDataUri(): Promise<string>;
}

export type SlideBlock =
  | { kind: 'title'; text: string }
  | SlideParagraph
  | SlideTable
  | SlidePicture
  /** A chart, SmartArt or a picture in a format that phones cannot draw. */
  | { kind: 'unsupported' };

export interface Slide {
  /** In the order of the slide's shapes. */
  blocks: SlideBlock[];
}
