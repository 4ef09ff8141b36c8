import { SYSTEM_FONT_STACK } from '@/components/dom/editor/richTextStyles';
import {
  durationsMs,
  elevations,
  fontWeights,
  iconSizes,
  palette,
  pressedStyle,
  radii,
  sizes,
  space,
  textSizes,
  tones,
} from '@/constants/tokens';

/** Tinos looks smaller than the system font at the same size. */
const QUESTION_FONT_SIZE = textSizes.large.fontSize + 1;
const STEM_MIN_HEIGHT = 2 * sizes.primaryButton;

function scaleFont(fontSize: number): string {
  return `calc(${fontSize}px * var(--font-scale))`;
}

const CAPTION_FONT = `font-size: ${scaleFont(textSizes.caption.fontSize)}`;
const CARD = `border: 1px solid ${palette.border}; border-radius: ${radii.md}px;
  background: ${palette.surface}; box-shadow: ${elevations.card.boxShadow}`;
const CORRECT_ANSWER = `border-color: ${tones.success.accent}; background: ${tones.success.tint}`;

/** Every selector has the `form-` prefix, because the browser preview inlines the component. */
export const FORM_CSS = `
.form-view { position: absolute; inset: 0; background: ${palette.background}; }
.form-view { font: ${scaleFont(textSizes.body.fontSize)}/1.35 ${SYSTEM_FONT_STACK}; }
.form-view { color: ${palette.text}; -webkit-user-select: none; user-select: none; }
.form-view { -webkit-tap-highlight-color: transparent; -webkit-text-size-adjust: 100%; }
.form-rows { display: flex; flex-direction: column; gap: ${space.sm}px; }
.form-rows > * { flex-shrink: 0; }
.form-scroller { position: absolute; inset: 0; overflow: hidden auto; overscroll-behavior: contain; }
.form-scroller { padding: ${space.xxs}px ${space.lg}px ${space.lg}px; }

.form-icon { flex: none; width: ${iconSizes.md}px; height: ${iconSizes.md}px; fill: none; }
.form-icon { stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.form-button {
  display: flex; align-items: center; justify-content: center; gap: ${space.xs}px;
  min-width: ${sizes.touchTarget}px; min-height: ${sizes.touchTarget}px; margin: 0; padding: 0;
  border: none; background: none; color: inherit; font: inherit; font-weight: ${fontWeights.medium};
  cursor: pointer; touch-action: manipulation; transition: transform ${durationsMs.transition}ms;
}
.form-button:active { opacity: ${pressedStyle.opacity}; transform: scale(${pressedStyle.transform[0].scale}); }
.form-icon-button { flex: none; color: ${palette.muted}; }

.form-chips { display: flex; gap: ${space.sm}px; overflow-x: auto; scrollbar-width: none; }
.form-chips { margin: 0 -${space.lg}px ${space.xs}px; padding: 0 ${space.lg}px; }
.form-chips::-webkit-scrollbar { display: none; }
.form-chip { flex: none; padding: 0 ${space.md}px; scroll-margin-inline: ${sizes.touchTarget}px; }
.form-chip { font-size: min(1em, ${textSizes.large.fontSize}px); }
.form-chip { ${CARD}; border-radius: ${radii.full}px; box-shadow: none; }
.form-chip[aria-checked='true'] { border-color: var(--accent); background: var(--accent); color: ${palette.onAccent}; }

.form-field { display: flex; align-items: center; ${CARD}; }
.form-field[data-tagged='true'] { ${CORRECT_ANSWER}; }
.form-field:focus-within { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent); }
.form-field[data-invalid='true'] { --accent: ${tones.danger.accent}; border-color: var(--accent); }
.form-field:not([data-size='line']) { border-radius: ${radii.lg}px; }
.form-field[data-size='paragraph'] .rich-text { min-height: ${STEM_MIN_HEIGHT}px; }
.form-field[data-size='page'] { flex-grow: 1; align-items: stretch; }
.form-field-editor { flex: 1; display: grid; grid-template-columns: minmax(0, 1fr); min-width: 0; }
.form-field .rich-text { box-sizing: border-box; padding: ${space.md}px ${space.lg}px; }
.form-field .rich-text { font-size: ${scaleFont(QUESTION_FONT_SIZE)}; }
.form-field .rich-text [data-node='picture'] { --width: calc(100% * var(--width-pt) / var(--column-width-pt)); }
.form-field-editor:not(:first-child) .rich-text { padding-inline-start: ${space.xs}px; }
.form-field-editor:not(:last-child) .rich-text { padding-inline-end: ${space.xs}px; }

.form-marker { flex: none; min-width: ${scaleFont(sizes.field)}; text-align: center; font-weight: ${fontWeights.medium}; }
span.form-marker { min-width: ${space.xxl + space.xs}px; color: ${palette.muted}; }
.form-marker > span { min-width: 2.1em; line-height: 2.1em; border-radius: ${radii.full}px; background: ${palette.inset}; }
.form-marker[aria-checked='true'] > span { background: ${tones.success.accent}; color: ${palette.onAccent}; }
.form-tag { ${CAPTION_FONT}; font-weight: ${fontWeights.medium}; color: ${tones.success.accent}; }
.form-tag:last-child { padding-inline-end: ${space.lg}px; }
.form-picker { flex: none; ${CAPTION_FONT}; color: var(--accent); }
.form-picker > span { display: flex; align-items: center; border-radius: ${radii.full}px; background: var(--tint); }
.form-picker > span { padding: ${space.xs}px ${space.xs}px ${space.xs}px ${space.md}px; }

.form-caption { margin-top: ${space.sm}px; ${CAPTION_FONT}; color: ${palette.muted}; }
.form-message { display: flex; align-items: center; gap: ${space.sm}px; ${CAPTION_FONT}; }
.form-error { color: ${tones.danger.accent}; scroll-margin-block: ${STEM_MIN_HEIGHT + space.lg}px; }
.form-warning { padding: ${space.md}px; border-radius: ${radii.md}px; }
.form-warning { background: ${tones.warning.tint}; color: ${tones.warning.accent}; }
.form-divider { display: flex; align-items: center; gap: ${space.md}px; margin: ${space.sm}px 0 -${space.sm}px; }
.form-divider { font-weight: ${fontWeights.medium}; }
.form-divider::before, .form-divider::after { content: ''; flex: 1; border-top: 1px solid ${palette.insetStrong}; }

.form-buttons { display: flex; flex-wrap: wrap; gap: ${space.sm}px; }
.form-buttons[data-variant='outlined'] { margin-top: ${space.sm}px; }
.form-buttons > * { flex: 1; min-width: fit-content; padding: 0 ${space.md}px; border-radius: ${radii.md}px; }
.form-tinted { background: var(--tint); color: var(--accent); }
.form-outlined { border: 1px dashed ${palette.control}; color: var(--accent); }
.form-answer { min-height: ${sizes.primaryButton}px; ${CARD}; }
.form-answer[aria-checked='true'] { ${CORRECT_ANSWER}; color: ${tones.success.accent}; }
.form-link { gap: ${space.md}px; padding: ${space.md}px ${space.lg}px; ${CARD}; color: ${palette.muted}; }
.form-link > :first-child { color: var(--accent); }
.form-link > span { flex: 1; text-align: start; color: ${palette.text}; }
.form-link small { display: block; ${CAPTION_FONT}; font-weight: ${fontWeights.regular}; color: ${palette.muted}; }
.form-switch { display: flex; box-sizing: border-box; width: ${sizes.primaryButton}px; margin: -${space.xs}px 0; }
.form-switch { padding: ${space.xs}px; border-radius: ${radii.full}px; background: ${palette.control}; color: transparent; }
.form-switch > .form-icon { box-sizing: content-box; width: ${iconSizes.sm}px; height: ${iconSizes.sm}px; padding: ${space.xs}px; }
.form-switch > .form-icon { border-radius: ${radii.full}px; background: ${palette.surface}; }
[aria-checked='true'] > .form-switch { justify-content: flex-end; background: var(--accent); color: var(--accent); }

.form-group-header { display: flex; align-items: center; margin-inline-end: -${space.sm}px; }
.form-group-title { margin-inline-end: ${space.sm}px; font-weight: ${fontWeights.medium}; }
.form-group-summary { margin-inline-start: auto; ${CAPTION_FONT}; color: ${palette.muted}; }
.form-group-rows { padding-inline-start: ${space.sm}px; border-inline-start: 2px solid ${palette.insetStrong}; }
.form-group[data-active='true'] > .form-group-rows { border-color: var(--accent); }
.form-group[data-active='true'] > * > :is(.form-group-title, .form-group-summary) { color: var(--accent); }
`;
