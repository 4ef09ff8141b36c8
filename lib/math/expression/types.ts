/** A symbol, or any LaTeX that is edited as one unit. */
export interface Atom {
  type: 'atom';
  latex: string;
}

/** A template with editable slots. As in LaTeX, a script follows its base in the same row. */
export interface Structure {
  type: 'fraction' | 'superscript' | 'subscript' | 'grid' | 'template';
  /** The LaTeX around the slots, one entry more than `slots`: `['\\frac{', '}{', '}']`. */
  delimiters: string[];
  slots: Row[];
}

export type MathNode = Atom | Structure;
export type Row = MathNode[];

export interface PathStep {
  nodeIndex: number;
  slotIndex: number;
}

export interface Caret {
  /** Leads from the root to the caret's row. */
  path: PathStep[];
  /** The number of nodes before the caret in its row. */
  index: number;
}

export interface Expression {
  root: Row;
  caret: Caret;
  /** True from a tap or an arrow key until the next edit. */
  isCaretManual?: boolean;
}
