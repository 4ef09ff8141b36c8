function createCommandSet(names: string): Set<string> {
  return new Set(names.split(/\s+/).map((name) => `\\${name}`));
}

export const FRACTION_COMMANDS = createCommandSet('frac dfrac tfrac cfrac');

export const TWO_SLOT_COMMANDS = createCommandSet(
  'binom dbinom tbinom overset underset stackrel cancelto nicefrac sfrac dv pdv',
);

export const ONE_SLOT_COMMANDS = createCommandSet(
  `sqrt xrightarrow xleftarrow xrightleftharpoons vec bar hat tilde dot ddot widehat widetilde
  overline underline overrightarrow overleftarrow overleftrightarrow overparen overarc overbrace
  underbrace boxed cancel bcancel xcancel mathrm mathbf mathit mathsf mathbb mathcal boldsymbol bm
  pmod abs norm`,
);

/** These take a first slot in square brackets, or none. */
export const OPTIONAL_SLOT_COMMANDS = createCommandSet(
  'sqrt xrightarrow xleftarrow xrightleftharpoons',
);

/** Each forms one atom with its argument, which is not ordinary maths. */
export const ONE_ARGUMENT_ATOM_COMMANDS = createCommandSet(
  `text textrm textbf textit textsf texttt textnormal mbox hbox fbox operatorname ce pu si unit num
  ang color hspace phantom hphantom vphantom mathop mathrel mathbin mathord mathfrak mathscr mathtt
  substack not big Big bigg Bigg bigl bigr Bigl Bigr biggl biggr Biggl Biggr`,
);

export const TWO_ARGUMENT_ATOM_COMMANDS = createCommandSet('SI qty textcolor');

/** Each takes its whole group as operands. */
export const INFIX_COMMANDS = createCommandSet('over choose atop brace brack');

/** Each draws nothing and restyles the rest of its group. */
export const STYLE_SWITCHES = createCommandSet(
  `displaystyle textstyle scriptstyle scriptscriptstyle rm bf it sf tt cal tiny scriptsize small
  normalsize large Large LARGE huge Huge`,
);
