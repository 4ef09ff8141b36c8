import type { RichText } from '@/lib/richText/types';

export interface SlideText {
  /** With equations as `$latex$`. */
  text: string;
  /** Set only for text that holds an equation. */
  richText?: RichText;
}

export interface SlideParagraph extends SlideText {
  kind: 'paragraph';
  /** A bullet or a list number, or empty. */
  marker: string;
  indentLevel: number;
}

export interface SlideTable {
  kind: 'table';
  rows: (SlideText & { columnSpan: number })[][];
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
  | (SlideText & { kind: 'title' })
  | SlideParagraph
  | SlideTable
  | SlidePicture
  /** A chart, SmartArt or a picture in a format that phones cannot draw. */
  | { kind: 'unsupported' };

export interface Slide {
  /** In the order of the slide's shapes. */
  blocks: SlideBlock[];
}
