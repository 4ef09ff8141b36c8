import { openOfficeArchive, type OfficeArchive } from '@/lib/office/archive';
import { findMainPartPath, readRelationships, type Relationship } from '@/lib/office/relationships';
import type { XmlElement } from '@/lib/office/xml';

import type { FlatBlock, ImportContext, PartContext } from './importContext';
import { readMammothTree } from './mammothTree';
import { mapBlocks } from './mapBlocks';
import { rewriteBlocks } from './rewriteBlocks';

const DECODABLE_IMAGE_PATTERN = /^image\/(?:png|jpe?g|gif|bmp|webp)$/;

export interface WordPackage {
  archive: OfficeArchive;
  mainPartPath: string;
  /** Those of the main part. */
  relationships: Relationship[];
  /** MIME types by lower-case extension, and by lower-case part name with a leading slash. */
  contentTypes: Map<string | undefined, string | undefined>;
}

export async function openWordPackage(bytes: Uint8Array): Promise<WordPackage> {
  const archive = await openOfficeArchive(bytes);
  const mainPartPath = await findMainPartPath(archive);
  const { children } = await archive.readXml('[Content_Types].xml');
  return {
    archive,
    mainPartPath,
    relationships: await readRelationships(archive, mainPartPath),
    contentTypes: new Map(
      children.map(({ attributes }) => [
        (attributes.PartName ?? attributes.Extension)?.toLowerCase(),
        attributes.ContentType?.toLowerCase(),
      ]),
    ),
  };
}

/** Returns the path of the optional part of `type`, such as `styles`. */
export function findPartPath(
  { archive, relationships }: WordPackage,
  type: string,
): string | undefined {
  return relationships.find((part) => part.type === type && archive.hasPart(part.path))?.path;
}

export async function createPartContext(
  { archive, contentTypes }: WordPackage,
  partPath: string,
  partKind: PartContext['partKind'],
  context: ImportContext,
): Promise<PartContext> {
  const imageParts: PartContext['imageParts'] = new Map();
  for (const { id, path } of await readRelationships(archive, partPath)) {
    const name = path.toLowerCase();
    const mimeType = contentTypes.get(`/${name}`) ?? contentTypes.get(name.split('.').at(-1)) ?? '';
    if (DECODABLE_IMAGE_PATTERN.test(mimeType) && archive.hasPart(path)) {
      imageParts.set(id, { partPath: path, mimeType });
    }
  }
  const hasBackground = partKind === 'pageMargin';
  return { ...context, partKind, imageParts, hasBackground, markers: [], openFields: [] };
}

/** Reads the blocks in `parent`: a pass that leaves markers, then mammoth, then the mapping. */
export async function readBlocks(parent: XmlElement, context: PartContext): Promise<FlatBlock[]> {
  return mapBlocks(await readMammothTree(rewriteBlocks(parent, context)), context);
}
