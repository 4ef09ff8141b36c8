import { FileFormatError } from '@/lib/office/fileFormatError';

/** Characters of XML that are converted between two yields to the event loop. */
const CHUNK_LENGTH = 40_000;

/**
 * Splits the main part between top-level blocks into well-formed documents, so that a long file is
 * parsed in steps and never held in memory as one tree.
 */
export function splitBody(xml: string): string[] {
  const bodyTag = /<((?:\w+:)?body)(?:\s[^>]*)?\/?>/.exec(xml);
  if (!bodyTag) throw new FileFormatError('wrongFormat', 'The main part has no body element');
  const bodyStart = bodyTag.index + bodyTag[0].length;
  const bodyEnd = xml.lastIndexOf(`</${bodyTag[1]}`);
  if (bodyEnd < bodyStart) return [xml];

  // Comments and CDATA match as a whole, so that tags inside them do not count.
  const tagPattern =
    /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<(\/?)\w(?:[^<>"']|"[^<"]*"|'[^<']*')*>/g;
  tagPattern.lastIndex = bodyStart;
  const offsets = [bodyStart];
  let chunkStart = bodyStart;
  let depth = 0;
  for (let tag = tagPattern.exec(xml); tag && tag.index < bodyEnd; tag = tagPattern.exec(xml)) {
    if (tag[1] === '/') depth--;
    else if (tag[1] === '' && !tag[0].endsWith('/>')) depth++;
    if (depth === 0 && tagPattern.lastIndex - chunkStart >= CHUNK_LENGTH) {
      chunkStart = tagPattern.lastIndex;
      offsets.push(chunkStart);
    }
  }
  const head = xml.slice(0, bodyStart);
  const tail = xml.slice(bodyEnd);
  return offsets.map(
    (offset, index) => head + xml.slice(offset, offsets[index + 1] ?? bodyEnd) + tail,
  );
}
