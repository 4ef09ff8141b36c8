import type { Node } from 'prosemirror-model';
import type { EditorState } from 'prosemirror-state';

/** In editor positions: about 4 pages of dense text, and then about 20 more at each step. */
const INITIAL_LENGTH = 15_000;
const STEP_LENGTH = 80_000;

/** Opens a long document in steps, so that its first pages show before the rest are measured. */
export class ProgressiveLayout {
  private length = INITIAL_LENGTH;

  get isComplete(): boolean {
    return this.length === Infinity;
  }

  /** Returns the leading blocks to lay out now, which always include the selection. */
  getLeadingPart({ doc, selection }: EditorState): Node {
    const end = selection.to + this.length;
    if (end < doc.content.size) return doc.cut(0, doc.resolve(end).after(1));
    this.length = Infinity;
    return doc;
  }

  extendPart(): void {
    this.length += STEP_LENGTH;
  }
}
