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

const ONE_ARGUMENT_ATOM_COMMANDS = createCommandSet(
  `text textrm textbf textit textsf texttt textnormal mbox hbox fbox operatorname ce pu si unit num
  ang color hspace mspace phantom hphantom vphantom smash llap rlap mathop mathrel mathbin mathord
  mathopen mathclose mathpunct mathinner mathfrak mathscr mathtt mathds pmb substack not acute grave
  breve check mathring dddot vv wideparen underparen underleftarrow underrightarrow ensuremath mod
  pod big Big bigg Bigg bigl bigr Bigl Bigr biggl biggr Biggl Biggr bigm Bigm`,
);

/** Each of these commands forms one atom with this many arguments. */
export const ATOM_ARGUMENT_COUNTS = new Map<string, number>([
  ...[...ONE_ARGUMENT_ATOM_COMMANDS].map((command) => [command, 1] as const),
  ['\\SI', 2],
  ['\\qty', 2],
  ['\\textcolor', 2],
  ['\\rule', 2],
  ['\\sideset', 3],
  ['\\mathchoice', 4],
  ['\\genfrac', 6],
]);

/** Each forms one atom with a length that needs no braces, as in `\kern 2pt`. */
export const LENGTH_COMMANDS = createCommandSet('kern mkern hskip mskip');

/** Each takes its whole group as operands. */
export const INFIX_COMMANDS = createCommandSet('over choose atop brace brack');

/** Each draws nothing and restyles the rest of its group. */
export const STYLE_SWITCHES = createCommandSet(
  `displaystyle textstyle scriptstyle scriptscriptstyle rm bf it sf tt cal tiny scriptsize small
  normalsize large Large LARGE huge Huge`,
);
