import { crc32 } from '@exodus/bytes/crc.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import JSZip from 'jszip';

import { assertFileSize, FileFormatError } from './fileFormatError';
import { BYTES_PER_MB, MAX_UNPACKED_SIZE_MB, MAX_XML_PART_SIZE_MB } from './limits';
import { parseXml, type XmlElement } from './xml';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but absent from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** The parts of a DOCX, XLSX or PPTX file. A missing or damaged part throws FileFormatError. */
export interface OfficeArchive {
  hasPart(path: string): boolean;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  readXml(path: string): Promise<XmlElement>;
}

function assertUnpackedSize(sizeBytes: number, limitMb: number): void {
  if (sizeBytes > limitMb * BYTES_PER_MB) {
    throw new FileFormatError('unpackedTooLarge', `${sizeBytes} bytes exceed ${limitMb} MB`);
  }
}

/** Stops at the declared size, so an entry that understates it cannot exhaust memory. */
function unpackEntry(file: JSZip.JSZipObject, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.unpackedSizeBytes);
  const stream = file.internalStream('uint8array');
  let byteCount = 0;
  return new Promise((resolve, reject) => {
    function rejectEntry(cause?: Error): void {
      stream.pause();
      reject(
        new FileFormatError('corrupt', `${entry.path} fails its size or CRC check`, { cause }),
      );
    }
    stream
      .on('data', (chunk) => {
        if (byteCount + chunk.length > bytes.length) return rejectEntry();
        bytes.set(chunk, byteCount);
        byteCount += chunk.length;
      })
      .on('error', rejectEntry)
      .on('end', () => (crc32(bytes) === entry.crc32 ? resolve(bytes) : rejectEntry()))
      .resume();
  });
}

/** Opens an Office file within the size limits. Imports JSZip, so load it through `import()`. */
export async function openOfficeArchive(bytes: Uint8Array): Promise<OfficeArchive> {
  assertFileSize(bytes.length);
  const entries = readZipDirectory(bytes);
  const totalSizeBytes = entries.reduce((sum, entry) => sum + entry.unpackedSizeBytes, 0);
  assertUnpackedSize(totalSizeBytes, MAX_UNPACKED_SIZE_MB);
  const zip = await JSZip.loadAsync(bytes).catch((cause: unknown) => {
    throw new FileFormatError('corrupt', 'The ZIP structure is invalid', { cause });
  });
  // Part names are case-insensitive, and some Windows tools write them with backslashes.
  const entriesByPath = new Map(
    entries.map((entry) => [entry.path.toLowerCase().replaceAll('\\', '/'), entry]),
  );

  async function readPart(path: string, limitMb: number): Promise<Uint8Array> {
    const entry = entriesByPath.get(path.toLowerCase());
    const file = entry && zip.file(entry.path);
    if (!file) throw new FileFormatError('corrupt', `${path} is missing from the archive`);
    assertUnpackedSize(entry.unpackedSizeBytes, limitMb);
    return unpackEntry(file, entry);
  }

  async function readText(path: string): Promise<string> {
    return utf8toStringLoose(await readPart(path, MAX_XML_PART_SIZE_MB));
  }

  return {
    hasPart: (path) => entriesByPath.has(path.toLowerCase()),
    readBytes: (path) => readPart(path, MAX_UNPACKED_SIZE_MB),
    readText,
    readXml: async (path) => parseXml(await readText(path)),
  };
}
