import type { ImportedDocx, ImportedPicture } from '@/lib/docx/import/importedDocx';
import { loadPictureAsset } from '@/lib/picture/loadPictureAsset';
import { choosePictureFormat } from '@/lib/picture/pictureFormat';
import { STORED_LONG_EDGE_PX } from '@/lib/picture/pictureSize';
import { getImageKey, type RichTextAssets } from '@/lib/richText/assets';
import { findNodes } from '@/lib/richText/traversal';
import type { Services } from '@/lib/services';

async function writeTemporaryPicture(
  { bytes, mimeType, region }: ImportedPicture,
  services: Services,
): Promise<string> {
  const format = choosePictureFormat(mimeType);
  const uri = await services.fileStore.writeTemporaryFile(
    `${services.generateId()}.${format}`,
    bytes,
  );
  if (!region) return uri;
  const transform = { region, format, maxLongEdgePx: STORED_LONG_EDGE_PX };
  return (await services.transformImage(uri, transform)).uri;
}

/** Prepares the pictures of an import for the page view, without adding them to app storage. */
export async function loadImportedImages(
  { content, pictures }: ImportedDocx,
  services: Services,
): Promise<RichTextAssets['images']> {
  const images: RichTextAssets['images'] = {};
  for (const node of findNodes(content.body, 'picture')) {
    const picture = pictures.find(({ filePath }) => filePath === node.attrs.filePath);
    if (!picture) continue;
    images[getImageKey(node)] ??= await writeTemporaryPicture(picture, services)
      .then((uri) => loadPictureAsset(services, uri, node.attrs))
      // The page marks a missing picture, and the text stays readable.
      .catch(() => ({ status: 'missing' as const }));
  }
  return images;
}
