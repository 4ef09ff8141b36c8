import type { XmlElement } from '@/lib/office/xml';
import { createText } from '@/lib/richText/builders';
import type { InlineNode } from '@/lib/richText/types';

import { createPlaceholder } from './drawings';
import { addLoss, type PartContext } from './importContext';

function findPageToken(instruction: string, { partKind }: PartContext): string | undefined {
  if (partKind !== 'pageMargin') return undefined;
  if (/^\s*PAGE\b/i.test(instruction)) return '{page}';
  return /^\s*(?:NUM|SECTION)PAGES\b/i.test(instruction) ? '{pageCount}' : undefined;
}

/** False inside a field's instruction, and inside the stored result of a page number. */
export function isTextVisible(context: PartContext): boolean {
  return context.openFields.every(
    ({ instruction, isInResult }) => isInResult && !findPageToken(instruction, context),
  );
}

/** Returns what stands for a field, or nothing when the field's stored result serves. */
export function convertField(instruction: string, context: PartContext): InlineNode | undefined {
  const pageToken = findPageToken(instruction, context);
  if (pageToken) return createText(pageToken);
  if (/^\s*EQ\b/i.test(instruction)) return createPlaceholder('equationObject', context);
  if (/^\s*FORMCHECKBOX\b/i.test(instruction)) return createText('☐');
  if (/^\s*HYPERLINK\s+"/i.test(instruction)) addLoss(context, 'hyperlink');
  return undefined;
}

/** Tracks a `w:fldChar` or `w:instrText` element, and converts the field that it ends. */
export function readFieldPart(element: XmlElement, context: PartContext): InlineNode | undefined {
  const type = element.attributes['w:fldCharType'];
  if (type === 'begin') context.openFields.push({ instruction: '', isInResult: false });
  const field = context.openFields.at(-1);
  if (!field) return undefined;
  field.instruction += element.text;
  if (type === 'separate') field.isInResult = true;
  if (type !== 'end') return undefined;
  context.openFields.pop();
  return convertField(field.instruction, context);
}
