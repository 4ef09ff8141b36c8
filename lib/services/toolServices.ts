import type { ComponentType, Ref } from 'react';

import type { LocalFile, PickedFile } from './coreServices';
import type { SourceImage } from './pictureServices';

export const TEXT_SCRIPTS = ['latin', 'devanagari'] as const;
export type TextScript = (typeof TEXT_SCRIPTS)[number];

export interface TextRecognizer {
  /** The scripts that this device can read. */
  scripts: readonly TextScript[];
  recognize(uri: string, script?: TextScript): Promise<string>;
}

export interface ViewfinderHandle {
  captureImage(): Promise<SourceImage>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** `captureImage` may be called only after this. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the teacher has already answered it for good. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the live image. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export const MAX_PDF_SCALE = 5;

export interface PdfViewHandle {
  showPage(pageNumber: number): void;
  /** Multiplies the current scale, which stays between 1 (page width) and `MAX_PDF_SCALE`. */
  multiplyScale(factor: number): void;
}

export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  /** A change keeps the page and the scale. */
  uri: string;
  /** Read once, on mount. */
  password?: string;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  onError: (cause: 'password' | 'corrupt') => void;
}

export interface ToolServices {
  /** Reports the current status and each change. Returns a function that removes the listener. */
  addNetworkListener(listener: (isOnline: boolean) => void): () => void;
  /** Resolves to the view of a loaded banner, or to `null` when there is none to show. */
  loadBannerAd(): Promise<ComponentType | null>;
  camera: Camera;
  textRecognizer: TextRecognizer;
  openAppSettings(): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  /** Reads the bytes from `startOffset` up to, but excluding, `endOffset`. */
  readFileRange(uri: string, startOffset: number, endOffset: number): Promise<Uint8Array>;
  /** Describes a file that another app handed over as a content URI. */
  describeIncomingFile(uri: string): Promise<PickedFile>;
  /** Rejects when no installed app takes the file. */
  openInExternalApp(file: LocalFile): Promise<void>;
}
