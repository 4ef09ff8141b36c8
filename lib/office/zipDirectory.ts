import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { FileFormatError } from './fileFormatError';

export interface ZipEntry {
  path: string;
  unpackedSizeBytes: number;
  crc32: number;
}

const ZIP_SIGNATURE = [0x50, 0x4b];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const COMPOUND_ENTRY_LENGTH = 128;
/** The UTF-16 name of the stream in which Office stores a password-protected package. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].flatMap((letter) => [
  letter.charCodeAt(0),
  0,
]);

/** Signatures, lengths and field offsets from the ZIP application note, sections 4.3.12–16. */
const END_RECORD = { signature: 0x06054b50, length: 22, directoryOffset: 16 };
const ZIP64_LOCATOR = { length: 20, recordOffset: 8 };
const ZIP64_END_RECORD = { directoryOffset: 48 };
const ENTRY = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  crc32: 16,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};
const EXTRA_FIELD_HEADER_LENGTH = 4;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_SENTINEL = 0xffffffff;
const ENCRYPTED_FLAG = 1;

function matchesBytes(bytes: Uint8Array, expected: number[], offset = 0): boolean {
  return expected.every((byte, index) => bytes[offset + index] === byte);
}

function hasEncryptedPackage(bytes: Uint8Array): boolean {
  for (let offset = 0; offset < bytes.length; offset += COMPOUND_ENTRY_LENGTH) {
    if (matchesBytes(bytes, ENCRYPTED_STREAM_NAME, offset)) return true;
  }
  return false;
}

function assertZipSignature(bytes: Uint8Array): void {
  if (bytes.length === 0) throw new FileFormatError('empty', 'The file has 0 bytes');
  if (matchesBytes(bytes, COMPOUND_FILE_SIGNATURE)) {
    const code = hasEncryptedPackage(bytes) ? 'passwordProtected' : 'legacyFormat';
    throw new FileFormatError(code, 'The file is an OLE compound file');
  }
  if (!matchesBytes(bytes, ZIP_SIGNATURE)) {
    throw new FileFormatError('wrongFormat', 'The file has no ZIP signature');
  }
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findDirectoryOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD.length;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset--) {
    if (view.getUint32(offset, true) !== END_RECORD.signature) continue;
    const directoryOffset = view.getUint32(offset + END_RECORD.directoryOffset, true);
    if (directoryOffset !== ZIP64_SENTINEL) return directoryOffset;
    const recordOffset = readUint64(
      view,
      offset - ZIP64_LOCATOR.length + ZIP64_LOCATOR.recordOffset,
    );
    return readUint64(view, recordOffset + ZIP64_END_RECORD.directoryOffset);
  }
  throw new FileFormatError('truncated', 'The end of central directory record is missing');
}

function readEntries(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const entries: ZipEntry[] = [];
  let offset = findDirectoryOffset(view);
  while (view.getUint32(offset, true) === ENTRY.signature) {
    const nameEnd = offset + ENTRY.length + view.getUint16(offset + ENTRY.nameLength, true);
    const path = utf8toStringLoose(bytes.subarray(offset + ENTRY.length, nameEnd));
    if (view.getUint16(offset + ENTRY.flags, true) & ENCRYPTED_FLAG) {
      throw new FileFormatError('passwordProtected', `${path} is encrypted`);
    }
    const size = view.getUint32(offset + ENTRY.unpackedSize, true);
    entries.push({
      path,
      crc32: view.getUint32(offset + ENTRY.crc32, true),
      unpackedSizeBytes:
        size === ZIP64_SENTINEL ? readUint64(view, nameEnd + EXTRA_FIELD_HEADER_LENGTH) : size,
    });
    offset =
      nameEnd +
      view.getUint16(offset + ENTRY.extraLength, true) +
      view.getUint16(offset + ENTRY.commentLength, true);
  }
  return entries;
}

/** Lists the declared sizes and checksums, which JSZip does not expose, without unpacking. */
export function readZipDirectory(bytes: Uint8Array): ZipEntry[] {
  assertZipSignature(bytes);
  try {
    return readEntries(bytes);
  } catch (cause) {
    if (cause instanceof FileFormatError) throw cause;
    throw new FileFormatError('corrupt', 'A central directory offset is out of range', { cause });
  }
}
