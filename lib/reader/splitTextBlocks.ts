const MAX_BLOCK_LENGTH = 4000;

/** Splits long text at line ends, or else at spaces, into blocks that a list can virtualise. */
export function splitTextBlocks(text: string): string[] {
  const blocks: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > MAX_BLOCK_LENGTH) {
    // Ending on a high surrogate would cut a character in two.
    const block = text
      .slice(startIndex, startIndex + MAX_BLOCK_LENGTH)
      .replace(/[\uD800-\uDBFF]$/, '');
    const separatorIndex = block.lastIndexOf(block.includes('\n') ? '\n' : ' ');
    blocks.push(separatorIndex < 0 ? block : block.slice(0, separatorIndex));
    startIndex += separatorIndex < 0 ? block.length : separatorIndex + 1;
  }
  return [...blocks, text.slice(startIndex)];
}
