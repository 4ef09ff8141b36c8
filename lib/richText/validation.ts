import { z } from 'zod';

import {
  ALIGNMENTS,
  ANSWER_SPACE_STYLES,
  IMAGE_WRAPS,
  MARK_TYPES,
  NUMBER_STYLES,
  type BlockNode,
  type RichText,
} from './types';

const marks = z.array(z.object({ type: z.enum(MARK_TYPES) })).optional();
/** The editor sets an absent attribute to `null` when it parses a block from its own DOM. */
const optionalFlag = z.literal(true).optional().catch(undefined);
const imageAttrs = z.object({
  widthPt: z.number(),
  heightPt: z.number(),
  wrap: z.enum(IMAGE_WRAPS),
});

const inlineContent = z
  .array(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('text'), text: z.string(), marks }),
      z.object({
        type: z.literal('equation'),
        attrs: z.object({ latex: z.string(), isDisplay: z.boolean() }),
        marks,
      }),
      z.object({
        type: z.literal('figure'),
        attrs: imageAttrs.extend({ figureId: z.string() }),
        marks,
      }),
      z.object({
        type: z.literal('picture'),
        attrs: imageAttrs.extend({ filePath: z.string() }),
        marks,
      }),
      z.object({ type: z.literal('blank'), attrs: z.object({ widthPt: z.number() }), marks }),
      z.object({ type: z.literal('hardBreak'), marks }),
      z.object({ type: z.literal('tab'), marks }),
    ]),
  )
  .optional();

const paragraphAttrs = z.object({
  align: z.enum(ALIGNMENTS),
  direction: z.enum(['auto', 'ltr', 'rtl']),
  indentPt: z.number(),
  endIndentPt: z.number(),
  firstLineIndentPt: z.number(),
  spaceBeforePt: z.number().nullable(),
  spaceAfterPt: z.number().nullable(),
  tabStops: z.array(
    z.object({ positionPt: z.number(), align: z.enum(['left', 'center', 'right']) }),
  ),
  hasTopBorder: z.boolean(),
  hasBottomBorder: z.boolean(),
  isBoxed: optionalFlag,
  keepWithNext: z.boolean(),
  keepTogether: z.boolean(),
});

const blockContent = z.array(z.lazy((): z.ZodType<BlockNode> => block));
const listItems = z.array(z.object({ type: z.literal('listItem'), content: blockContent }));

const tableCell = z.object({
  type: z.literal('tableCell'),
  attrs: z.object({ colspan: z.number(), rowspan: z.number(), colwidth: z.null() }),
  content: blockContent,
});

const block = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paragraph'), attrs: paragraphAttrs, content: inlineContent }),
  z.object({
    type: z.literal('heading'),
    attrs: paragraphAttrs.extend({ level: z.literal([1, 2, 3]) }),
    content: inlineContent,
  }),
  z.object({
    type: z.literal('orderedList'),
    attrs: z.object({
      start: z.number(),
      numberStyle: z.enum(NUMBER_STYLES),
      labelPattern: z.string(),
      isLabelBold: z.boolean(),
      indentPt: z.number(),
    }),
    content: listItems,
  }),
  z.object({
    type: z.literal('bulletList'),
    attrs: z.object({ indentPt: z.number() }),
    content: listItems,
  }),
  z.object({
    type: z.literal('table'),
    attrs: z.object({
      hasBorders: z.boolean(),
      columnWeights: z.array(z.number()),
      centersCells: optionalFlag,
      keepWithNext: z.boolean(),
      keepTogether: z.boolean(),
    }),
    content: z.array(
      z.object({ type: z.literal('tableRow'), content: z.array(tableCell).optional() }),
    ),
  }),
  z.object({
    type: z.literal('answerSpace'),
    attrs: z.object({
      style: z.enum(ANSWER_SPACE_STYLES),
      heightPt: z.number(),
      keepWithNext: z.boolean(),
    }),
  }),
]);

export const columnCountSchema = z.literal([1, 2, 3]);

/** Validates rich text that is read from storage. */
export const richTextSchema: z.ZodType<RichText> = z.object({
  type: z.literal('doc'),
  content: z.array(
    z.discriminatedUnion('type', [
      ...block.options,
      z.object({ type: z.literal(['pageBreak', 'columnBreak']) }),
      z.object({
        type: z.literal('sectionBreak'),
        attrs: z.object({ columns: columnCountSchema }),
      }),
    ]),
  ),
});
