export const BYTES_PER_MB = 1024 * 1024;

export const MAX_FILE_SIZE_MB = 20;
export const MAX_UNPACKED_SIZE_MB = 100;
/** A parsed XML part takes many times its size in memory. */
export const MAX_XML_PART_SIZE_MB = 20;
