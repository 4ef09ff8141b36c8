import { toBase64 } from '@exodus/bytes/base64.js';

import { buildDataUrl } from '@/lib/common/buildDataUrl';
import { yieldToEventLoop, type ProgressListener } from '@/lib/common/scheduling';
import { openOfficeArchive, type OfficeArchive } from '@/lib/office/archive';
import { FileFormatError } from '@/lib/office/fileFormatError';
import { findMainPartPath, readRelationships, type Relationship } from '@/lib/office/relationships';
import { findChild, findChildren, findDescendants, type XmlElement } from '@/lib/office/xml';

import type { Slide, SlideBlock, SlideTable } from './slide';
import { readBodyText, readParagraphs } from './slideText';

const SLIDES_PER_STEP = 10;
const DRAWABLE_EXTENSION = /\.(png|jpe?g|gif|webp|bmp)$/i;
/** For a picture in a placeholder, whose size is in the slide's layout. */
const DEFAULT_ASPECT_RATIO = 4 / 3;

interface SlideContext {
  archive: OfficeArchive;
  relationships: Relationship[];
  slideWidthEmu: number;
}

/** Reads a picture, or a shape that is filled with one. */
function readPicture(shape: XmlElement, context: SlideContext): SlideBlock[] {
  const [blip] = findDescendants(
    findChild(shape, 'p:blipFill') ?? findChild(shape, 'p:spPr'),
    'a:blip',
  );
  if (!blip) return [];
  const path =
    context.relationships.find(({ id }) => id === blip.attributes['r:embed'])?.path ?? '';
  const subtype = DRAWABLE_EXTENSION.exec(path)?.[1]?.toLowerCase().replace('jpg', 'jpeg');
  if (!subtype || !context.archive.hasPart(path)) return [{ kind: 'unsupported' }];

  const extent = findChild(shape, 'p:spPr', 'a:xfrm', 'a:ext')?.attributes;
  const [widthEmu, heightEmu] = [Number(extent?.cx), Number(extent?.cy)];
  const hasSize = widthEmu > 0 && heightEmu > 0;
  return [
    {
      kind: 'picture',
      description: findDescendants(shape, 'p:cNvPr')[0]?.attributes.descr ?? '',
      aspectRatio: hasSize ? widthEmu / heightEmu : DEFAULT_ASPECT_RATIO,
      widthRatio: widthEmu / context.slideWidthEmu || 1,
      readDataUri: async () =>
        buildDataUrl(`image/${subtype}`, toBase64(await context.archive.readBytes(path))),
    },
  ];
}

function readShapeText(shape: XmlElement): SlideBlock[] {
  const textBody = findChild(shape, 'p:txBody');
  const placeholder = findChild(shape, 'p:nvSpPr', 'p:nvPr', 'p:ph');
  const placeholderType = placeholder && (placeholder.attributes.type ?? 'obj');
  if (placeholderType === 'sldNum') return [];
  if (placeholderType !== 'title' && placeholderType !== 'ctrTitle') {
    return readParagraphs(textBody, placeholderType === 'obj');
  }
  const title = readBodyText(textBody);
  return title.text === '' ? [] : [{ kind: 'title', ...title }];
}

function readTable(table: XmlElement): SlideTable {
  const rows = findChildren(table, 'a:tr').map((row) =>
    findChildren(row, 'a:tc')
      .filter(({ attributes }) => attributes.hMerge !== '1' && attributes.hMerge !== 'true')
      .map((cell) => ({
        ...readBodyText(findChild(cell, 'a:txBody')),
        columnSpan: Number(cell.attributes.gridSpan) || 1,
      })),
  );
  return { kind: 'table', rows };
}

function readShapes(parent: XmlElement | undefined, context: SlideContext): SlideBlock[] {
  return (parent?.children ?? []).flatMap((shape): SlideBlock[] => {
    switch (shape.name) {
      case 'p:sp':
      case 'p:pic':
        return [...readPicture(shape, context), ...readShapeText(shape)];
      case 'p:graphicFrame': {
        const [table] = findDescendants(shape, 'a:tbl');
        return [table ? readTable(table) : { kind: 'unsupported' }];
      }
      case 'p:grpSp':
        return readShapes(shape, context);
      case 'mc:AlternateContent': {
        // The fallback for text with equations is only a picture of it, in the slide's colours.
        const hasEquations = findDescendants(shape, 'm:oMath').length > 0;
        const content = findChild(shape, hasEquations ? 'mc:Choice' : 'mc:Fallback');
        return content?.children.length ? readShapes(content, context) : [{ kind: 'unsupported' }];
      }
      default:
        return [];
    }
  });
}

/** Reads the slides of a PPTX file in presentation order. */
export async function readSlides(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Slide[]> {
  const archive = await openOfficeArchive(bytes);
  const presentationPath = await findMainPartPath(archive);
  const presentation = await archive.readXml(presentationPath);
  if (presentation.name !== 'p:presentation') {
    throw new FileFormatError('wrongFormat', `The root element is ${presentation.name}`);
  }
  const slideWidthEmu = Number(findChild(presentation, 'p:sldSz')?.attributes.cx);
  const slideParts = await readRelationships(archive, presentationPath);
  const slideIds = findChildren(findChild(presentation, 'p:sldIdLst'), 'p:sldId');

  const slides: Slide[] = [];
  for (const { attributes } of slideIds) {
    const path = slideParts.find(({ id }) => id === attributes['r:id'])?.path;
    if (!path) throw new FileFormatError('corrupt', `Slide ${attributes['r:id']} has no part`);
    const shapeTree = findChild(await archive.readXml(path), 'p:cSld', 'p:spTree');
    const relationships = await readRelationships(archive, path);
    slides.push({ blocks: readShapes(shapeTree, { archive, relationships, slideWidthEmu }) });
    if (slides.length % SLIDES_PER_STEP === 0) {
      onProgress?.(slides.length / slideIds.length);
      await yieldToEventLoop();
    }
  }
  return slides;
}
