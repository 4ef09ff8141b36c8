import type { OfficeArchive } from './archive';
import { FileFormatError } from './fileFormatError';

export interface Relationship {
  id: string;
  /** The last segment of the type URI, such as `image` or `slide`. */
  type: string;
  /** The target's path in the archive. */
  path: string;
}

function resolvePartPath(directory: string, target: string): string {
  const segments: string[] = [];
  for (const segment of (target.startsWith('/') ? target : directory + target).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}

/** Lists the parts that `partPath` refers to, without external targets. `''` is the package. */
export async function readRelationships(
  archive: OfficeArchive,
  partPath: string,
): Promise<Relationship[]> {
  const directory = partPath.slice(0, partPath.lastIndexOf('/') + 1);
  const relationshipsPath = `${directory}_rels/${partPath.slice(directory.length)}.rels`;
  if (!archive.hasPart(relationshipsPath)) return [];
  const { children } = await archive.readXml(relationshipsPath);
  return children
    .filter(({ attributes }) => attributes.TargetMode !== 'External')
    .map(({ attributes: { Id = '', Type = '', Target = '' } }) => ({
      id: Id,
      type: Type.slice(Type.lastIndexOf('/') + 1),
      path: resolvePartPath(directory, Target),
    }));
}

/** Returns the path of the document, workbook or presentation part. */
export async function findMainPartPath(archive: OfficeArchive): Promise<string> {
  const relationships = await readRelationships(archive, '');
  const mainPart = relationships.find(({ type }) => type === 'officeDocument');
  if (!mainPart) throw new FileFormatError('wrongFormat', 'The archive has no officeDocument part');
  return mainPart.path;
}
