import { SYSTEM_FONT_STACK } from '@/components/dom/editor/richTextStyles';
import { VIEWER_CSS } from '@/components/dom/preview/pageViewer';
import { palette, radii, tones } from '@/constants/tokens';
import { PAGE_CSS, TEXT_CSS } from '@/lib/pagination/html/css';

const { accent, tint } = tones.documents;

/** Extends a text block over the gaps around it, where a dragged selection handle would jump. */
export const BLOCK_PADDING = 12;

/**
 * Every shown block starts at the canvas's origin, because its margin cancels its height, and is
 * then moved into position. Blocks on distant pages are not shown, which keeps typing fast.
 * ProseMirror's separator before an atom leaves the flow, where it would let the line break.
 */
const EDITOR_CSS = `
.page-canvas{position:relative;-webkit-tap-highlight-color:transparent}
.page-canvas .page-layer>*{position:absolute}
.page-canvas .page-preview{pointer-events:none}
.page-canvas .page-float{z-index:1}
.page-empty-column{border:3px dashed ${palette.border};border-radius:${radii.sm}px}
.page-text{position:absolute;inset:0;outline:none;caret-color:${accent};white-space:pre-wrap;line-break:auto;-webkit-nbsp-mode:normal;-webkit-user-select:text;user-select:text}
.page-text :is(ol,ul,li,table,tbody,tr,td){display:block;margin:0;padding:0}
.page-text :is(p,h1,h2,h3,div):not(.page-block){display:none}
.page-text .page-block{display:flow-root;position:relative;box-sizing:content-box}
.page-text .print-block{padding:0 ${BLOCK_PADDING}px}
.page-continuation{display:inline-block;position:relative;width:100%;vertical-align:top;text-indent:0}
.page-continuation:not(:last-of-type)::after{content:"";display:inline-block;width:100%}
.page-float-anchor:has(+ img + br)::before{content:"\u200b"}
.page-text img.ProseMirror-separator{display:inline;width:0;height:0;margin:0;border:none}
.page-text img.ProseMirror-separator:has(+ [data-node]){position:absolute}
.page-text [data-placeholder]::after{content:attr(data-placeholder);position:absolute;inset:0 ${BLOCK_PADDING}px;color:${palette.muted};pointer-events:none}
.page-text:not(:focus) [data-placeholder]::after{font:32px/1 ${SYSTEM_FONT_STACK}}
@media (min-width:600px){.page-text:not(:focus) [data-placeholder]::after{font-size:20px}}

.page-break{z-index:1;pointer-events:none;text-align:right;color:${palette.muted};font:500 10px/9px ${SYSTEM_FONT_STACK}}
.page-break::before{content:"";position:absolute;inset:5px 0 auto;border-top:1px dashed}
.page-break::after{content:attr(aria-label);position:absolute;top:-5px;right:-48px;padding:0 6px;border:solid transparent;border-width:6px 48px 6px 12px;background:${palette.surface} padding-box;pointer-events:auto}
.page-break:not([data-node=sectionBreak]){pointer-events:auto;font-size:15px;line-height:20px}
.page-break:not([data-node=sectionBreak])::before{top:14px}
.page-break:not([data-node=sectionBreak])::after{top:-2px}
.page-break.ProseMirror-selectednode{color:${accent}}
.page-break.ProseMirror-selectednode::after{background-color:${tint}}

.page-canvas [role=button]{cursor:pointer}
.page-canvas [data-status=loading]{color:transparent}
.page-text [data-status=loading],.page-canvas [data-status=loading] .print-box{background:${palette.inset}}
.page-text [data-status=unsupported]{background:${tones.warning.tint};text-decoration:underline wavy ${tones.warning.accent}}
.page-text .selectedCell .print-block{background:${tint}}
.page-text div.ProseMirror-selectednode{border-radius:${radii.sm / 2}px;outline:2px solid ${accent}}
.page-text .ProseMirror-selectednode :is(.print-equation,.print-blank){background:${tint}}
.page-text .ProseMirror-selectednode .print-image>.print-box,.page-selected-float .print-box{outline:2px solid ${accent}}
.page-text.ProseMirror-hideselection{caret-color:transparent}
.page-text.ProseMirror-hideselection *::selection{background:transparent}
`;

export const PAGE_EDITOR_CSS = TEXT_CSS + PAGE_CSS + VIEWER_CSS + EDITOR_CSS;
