/** Their rows are recomputed on demand and refer to no file. */
export const CACHE_TABLE_NAMES = ['equation_renderings', 'figure_renderings'];

/** Backups omit the caches, and the reader's copies of other apps' files. */
export const OMITTED_TABLE_NAMES = [...CACHE_TABLE_NAMES, 'recent_files'];
export const OMITTED_PATH_PREFIX = 'recent/';
