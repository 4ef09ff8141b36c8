import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ReaderError } from './readerError';

/** Decodes UTF-8, or UTF-16 with a byte order mark. Anything else is refused, never garbled. */
export function decodeText(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
    if (text.includes('\0')) throw new Error('The text contains U+0000');
    return text;
  } catch (cause) {
    throw new ReaderError('notUnicode', `bytes are not Unicode text: ${String(cause)}`);
  }
}
