import { palette, radii, space, textSizes, tones } from '@/constants/tokens';
import { getFontStack } from '@/lib/pagination/fonts';

export const SYSTEM_FONT_STACK = '-apple-system, Roboto, system-ui, sans-serif';

/** The styles of every `DomFieldView`. An ancestor sets the font size, `--accent` and `--tint`. */
export const RICH_TEXT_CSS = `
.rich-text { position: relative; outline: none; font-family: ${getFontStack('serif')}; }
.rich-text { color: ${palette.text}; caret-color: var(--accent); line-height: 1.45; }
.rich-text { white-space: break-spaces; overflow-wrap: anywhere; font-feature-settings: 'liga' 0; }
.rich-text { -webkit-user-select: text; user-select: text; }
.rich-text[data-empty='true']::before { content: attr(aria-placeholder); margin-bottom: -1.45em; }
.rich-text[data-hint]:focus::after { content: attr(data-hint); margin-top: -1.45em; }
.rich-text::before, .rich-text::after {
  display: block; height: 1.45em; overflow: hidden; white-space: nowrap; text-overflow: ellipsis;
  color: ${palette.muted}; pointer-events: none;
}
.rich-text :is(p, h1, h2, h3, ol, ul) { margin: 0; }
.rich-text > :nth-child(n + 2) { margin-top: 0.3em; }

.rich-text :is(ol, ul) { padding-inline-start: 1.9em; list-style: none; }
.rich-text li { position: relative; }
.rich-text li::before { content: '•'; position: absolute; inset-inline-start: -1.2em; }
.rich-text li[data-label]::before { content: attr(data-label); inset-inline-start: -1.9em; }

.rich-text table { display: block; overflow-x: auto; padding: 1px; }
.rich-text tbody { display: table; min-width: 100%; border-collapse: collapse; }
.rich-text td { min-width: 3em; overflow-wrap: normal; }
.rich-text td { padding: 0.4em; border: 1px solid ${palette.control}; vertical-align: top; }
.rich-text .selectedCell { background: var(--tint); }

.rich-text div[data-node] { margin: 0.5em 0; border-top: 1px dashed ${palette.control}; }
.rich-text [data-node='blank'] {
  display: inline-block; width: 4em; line-height: 1;
  border-bottom: 1px solid ${palette.text}; color: transparent;
}

.rich-text [role='button'] { display: inline-block; box-sizing: border-box; max-width: 100%; }
.rich-text [role='button'] { border-radius: ${space.xs}px; cursor: pointer; }
.rich-text [role='button']:active { background: var(--tint); }
.rich-text [data-status='loading'] { background: ${palette.inset}; color: transparent; }

.rich-text [data-node='equation'] { padding: 0 0.1em; }
.rich-text [data-node='equation'][data-display] { width: 100%; text-align: center; }
.rich-text [data-node='equation'] > svg {
  width: var(--equation-width); max-width: 100%; height: auto; overflow: visible;
  padding: 0.1em 0; vertical-align: calc(-0.1em - var(--equation-depth));
}
.rich-text [data-node][data-status='unsupported'] {
  padding: 0 0.4em; font-family: monospace; font-size: 0.85em; background: ${tones.warning.tint};
}
.rich-text :is([data-status='unsupported'] small, [data-status='missing']) {
  font: ${textSizes.caption.fontSize}px/1.4 ${SYSTEM_FONT_STACK}; color: ${tones.warning.accent};
}
.rich-text [data-status='unsupported'] small { display: block; }

.rich-text :is([data-node='figure'], [data-node='picture']) {
  --width: calc(var(--width-pt) * 1pt); width: var(--width); vertical-align: middle;
}
.rich-text [data-own-line] { margin: ${space.xs}px max(0px, (100% - var(--width)) / 2); }
.rich-text [role='button'] img { display: block; width: 100%; pointer-events: none; }
.rich-text [data-node][data-status='missing'] {
  display: inline-grid; place-content: center; min-width: 6em; padding: ${space.xs}px;
  border: 1px dashed currentColor; border-radius: ${radii.sm}px;
  background: ${tones.warning.tint}; text-align: center;
}

.rich-text .ProseMirror-selectednode { outline: 2px solid var(--accent); }
.rich-text.ProseMirror-hideselection { caret-color: transparent; }
.rich-text.ProseMirror-hideselection *::selection { background: transparent; }
.rich-text img.ProseMirror-separator { display: inline; margin: 0; border: none; }
`;
