import { clamp } from '@/lib/common/numbers';
import { i18n } from '@/lib/i18n';
import { findChild, findDescendants, type XmlElement } from '@/lib/office/xml';
import { CROP_EDGES, type CropEdge, type CropRegion } from '@/lib/picture/cropRegion';
import { choosePictureFormat } from '@/lib/picture/pictureFormat';
import { createEquation, createText } from '@/lib/richText/builders';
import type { ImageAttrs, ImageWrap, InlineNode } from '@/lib/richText/types';

import { EQUATION_PICTURE_NAMES } from '../conventions';
import { EMU_PER_POINT } from '../units';
import { addLoss, type PartContext } from './importContext';
import type { PlaceholderKind } from './importedDocx';
import { parseLengthPt, readInteger } from './properties';

/** The middle of an A4 page with Word's usual margins, from the page's edge and the text's. */
const CENTRE_OFFSETS_PT = { page: 298, text: 226 };
const DEFAULT_PICTURE_SIZE_PT = 100;
const DRAWING_CROP_SCALE = 100_000;
const VML_CROP_SCALE = 65_536;
const SIDE_WRAP_PATTERN = /^(?:wp:wrap)?(?:square|tight|through)$/i;
const SHAPE_NAME_PATTERN =
  /^(?:\w+:wsp|v:(?:shape|rect|roundrect|oval|line|polyline|arc|curve|image))$/;

export interface DrawingContent {
  nodes: InlineNode[];
  /** `w:txbxContent` elements. */
  textBoxes: XmlElement[];
}

export function createPlaceholder(kind: PlaceholderKind, context: PartContext): InlineNode {
  addLoss(context, kind);
  return createText(i18n.t(`placeholders.${kind}`, { ns: 'docx' }), 'italic');
}

function readCropRegion(readInset: (edge: CropEdge) => number): CropRegion | undefined {
  const [top = 0, bottom = 0, left = 0, right = 0] = CROP_EDGES.map((edge) =>
    clamp(readInset(edge) || 0, 0, 1),
  );
  const isCropped = top + bottom + left + right > 0 && top + bottom < 1 && left + right < 1;
  return isCropped ? { top, left, bottom: 1 - bottom, right: 1 - right } : undefined;
}

function createPicture(
  relationshipId: string | undefined,
  attrs: ImageAttrs,
  region: CropRegion | undefined,
  context: PartContext,
): InlineNode {
  const part = context.imageParts.get(relationshipId);
  if (!part) return createPlaceholder('picture', context);
  const key = JSON.stringify([part.partPath, region]);
  const picture = context.pictures.get(key) ?? {
    ...part,
    region,
    filePath: `pictures/${context.generateId()}.${choosePictureFormat(part.mimeType)}`,
  };
  context.pictures.set(key, picture);
  return { type: 'picture', attrs: { ...attrs, filePath: picture.filePath } };
}

function readWrap(frame: XmlElement | undefined, widthPt: number): ImageWrap {
  if (!frame?.children.some(({ name }) => SIDE_WRAP_PATTERN.test(name))) return 'inline';
  const [position] = findDescendants(frame, 'wp:positionH');
  const alignment = findChild(position, 'wp:align')?.text;
  if (alignment === 'center') return 'inline';
  if (alignment) return alignment === 'right' || alignment === 'outside' ? 'right' : 'left';
  const offsetPt = Number(findChild(position, 'wp:posOffset')?.text) / EMU_PER_POINT;
  const centrePt =
    CENTRE_OFFSETS_PT[position?.attributes.relativeFrom === 'page' ? 'page' : 'text'];
  return offsetPt + widthPt / 2 > centrePt ? 'right' : 'left';
}

function normalizeSize(lengthPt = 0): number {
  return lengthPt > 0 ? lengthPt : DEFAULT_PICTURE_SIZE_PT;
}

/** `frame` is the `wp:inline` or `wp:anchor` of a picture that is not part of a group. */
function readDrawingPicture(
  picture: XmlElement,
  frame: XmlElement | undefined,
  context: PartContext,
): InlineNode {
  const { name, descr: latex } = findChild(frame, 'wp:docPr')?.attributes ?? {};
  if (latex && Object.values(EQUATION_PICTURE_NAMES).includes(name ?? '')) {
    return createEquation(latex, name === EQUATION_PICTURE_NAMES.display);
  }
  const transform = findChild(picture, 'pic:spPr', 'a:xfrm');
  if (['rot', 'flipH', 'flipV'].some((attribute) => readInteger(transform, attribute))) {
    addLoss(context, 'pictureTransform');
  }
  if (findChild(frame, 'wp:wrapNone')) addLoss(context, 'picturePosition');
  const extent = findChild(frame, 'wp:extent') ?? findChild(transform, 'a:ext');
  const widthPt = normalizeSize((readInteger(extent, 'cx') ?? 0) / EMU_PER_POINT);
  const heightPt = normalizeSize((readInteger(extent, 'cy') ?? 0) / EMU_PER_POINT);
  const crop = findChild(picture, 'pic:blipFill', 'a:srcRect');
  return createPicture(
    findChild(picture, 'pic:blipFill', 'a:blip')?.attributes['r:embed'],
    { widthPt, heightPt, wrap: readWrap(frame, widthPt) },
    readCropRegion((edge) => (readInteger(crop, edge.charAt(0)) ?? 0) / DRAWING_CROP_SCALE),
    context,
  );
}

/** Reads a picture in VML, the markup of files that began as .doc. */
function readVmlPicture(shape: XmlElement, context: PartContext): InlineNode {
  const image = findChild(shape, 'v:imagedata');
  const readStylePt = (name: string): number | undefined =>
    parseLengthPt(new RegExp(`(?:^|;)\\s*${name}:([^;]+)`).exec(shape.attributes.style ?? '')?.[1]);
  const widthPt = normalizeSize(readStylePt('width'));
  const side =
    (readStylePt('margin-left') ?? 0) + widthPt / 2 > CENTRE_OFFSETS_PT.text ? 'right' : 'left';
  const isWrapped = SIDE_WRAP_PATTERN.test(findChild(shape, 'w10:wrap')?.attributes.type ?? '');
  return createPicture(
    image?.attributes['r:id'],
    { widthPt, heightPt: normalizeSize(readStylePt('height')), wrap: isWrapped ? side : 'inline' },
    readCropRegion((edge) => {
      const inset = image?.attributes[`crop${edge}`] ?? '';
      return Number.parseFloat(inset) / (inset.endsWith('f') ? VML_CROP_SCALE : 1);
    }),
    context,
  );
}

/** Returns the pictures and shapes of a drawing, including those in groups. */
function findGraphics(element: XmlElement): XmlElement[] {
  const isGraphic = element.name === 'pic:pic' || SHAPE_NAME_PATTERN.test(element.name);
  return isGraphic ? [element] : element.children.flatMap(findGraphics);
}

function findTextBox(shape: XmlElement): XmlElement | undefined {
  return findDescendants(shape, 'w:txbxContent').find((textBox) =>
    ['w:r', 'm:r'].some((name) => findDescendants(textBox, name).length > 0),
  );
}

function findUnsupportedKind(
  element: XmlElement,
  context: PartContext,
): PlaceholderKind | undefined {
  if (element.name === 'w:drawing') {
    const uri = findDescendants(element, 'a:graphicData')[0]?.attributes.uri ?? '';
    return /chart|diagram/.test(uri) ? 'chart' : undefined;
  }
  const programId = findChild(element, 'o:OLEObject')?.attributes.ProgID;
  if (/equation|mathtype/i.test(programId ?? '')) return 'equationObject';
  const [preview] = findDescendants(element, 'v:imagedata');
  const hasPreview = context.imageParts.has(preview?.attributes['r:id']);
  return element.name === 'w:object' && !hasPreview ? 'embeddedObject' : undefined;
}

/** Reads a `w:drawing`, `w:pict` or `w:object` element. */
export function readDrawing(element: XmlElement, context: PartContext): DrawingContent {
  const unsupportedKind = findUnsupportedKind(element, context);
  if (unsupportedKind)
    return { nodes: [createPlaceholder(unsupportedKind, context)], textBoxes: [] };

  const graphics = findGraphics(element);
  const frame = graphics.length === 1 ? element.children[0] : undefined;
  const content: DrawingContent = { nodes: [], textBoxes: [] };
  let hasShape = graphics.length === 0;
  for (const graphic of graphics) {
    const textBox = findTextBox(graphic);
    if (textBox) content.textBoxes.push(textBox);
    else if (graphic.name === 'pic:pic')
      content.nodes.push(readDrawingPicture(graphic, frame, context));
    else if (findChild(graphic, 'v:imagedata'))
      content.nodes.push(readVmlPicture(graphic, context));
    else hasShape = true;
  }
  if (hasShape) content.nodes.push(createPlaceholder('shape', context));
  addLoss(context, 'textBox', content.textBoxes.length);
  return content;
}
