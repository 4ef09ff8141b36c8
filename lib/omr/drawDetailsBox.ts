import { i18n } from '@/lib/i18n';

import type { Box } from './omrGrid';
import { BOLD, drawBox, drawElement, drawText, OUTLINE } from './svgElements';

const PADDING = 10;
const FIELD_FONT_SIZE = 10;
const FIELD_LABEL_WIDTH = 34;
const GUIDE_HEIGHT = 68;
const GUIDE_FONT_SIZE = 8.5;
const EXAMPLE_RADIUS = 5.5;

/** A tick, a cross, a dot and a half-filled bubble, around the origin. */
const WRONG_MARKS = [
  drawElement('path', { d: 'M-3 0l2 3 5-7', ...OUTLINE, 'stroke-width': 1.1 }),
  drawElement('path', { d: 'M-3 -3l6 6m0-6l-6 6', ...OUTLINE, 'stroke-width': 1.1 }),
  drawElement('circle', { r: 1.6 }),
  drawElement('path', { d: `M0 ${-EXAMPLE_RADIUS}a1 1 0 0 0 0 ${2 * EXAMPLE_RADIUS}z` }),
];

function drawWritingLines({ x, y, width, height }: Box): string[] {
  const fieldNames = ['name', 'class', 'date'] as const;
  const lineSpacing = (height - PADDING) / fieldNames.length;
  return fieldNames.flatMap((fieldName, index) => {
    const lineY = y + (index + 1) * lineSpacing;
    const label = i18n.t(`tools:omr.sheet.${fieldName}`);
    return [
      drawText(label, x + PADDING, lineY - FIELD_FONT_SIZE / 2, FIELD_FONT_SIZE, BOLD),
      drawElement('path', {
        d: `M${x + PADDING + FIELD_LABEL_WIDTH} ${lineY}H${x + width - PADDING}`,
        ...OUTLINE,
      }),
    ];
  });
}

/** Drawn from its own top left corner. */
function drawFillingGuide(): string[] {
  const t = i18n.getFixedT(null, 'tools', 'omr.sheet');
  const exampleY = 53;
  return [
    drawText(t('guideTitle'), 0, 12, GUIDE_FONT_SIZE, BOLD),
    drawText(t('guidePen'), 0, 24, GUIDE_FONT_SIZE),
    drawText(t('guideCare'), 0, 35, GUIDE_FONT_SIZE),
    drawText(t('correct'), 0, exampleY, GUIDE_FONT_SIZE, BOLD),
    drawElement('circle', { cx: 42, cy: exampleY, r: EXAMPLE_RADIUS }),
    drawText(t('wrong'), 66, exampleY, GUIDE_FONT_SIZE, BOLD),
    ...WRONG_MARKS.map((mark, index) =>
      drawElement(
        'g',
        { transform: `translate(${105 + index * 16} ${exampleY})` },
        drawElement('circle', { r: EXAMPLE_RADIUS, ...OUTLINE }),
        mark,
      ),
    ),
  ];
}

/** Draws the name, class and date lines above the filling guide. */
export function drawDetailsBox(box: Box): string[] {
  const fieldsBox = { ...box, height: box.height - GUIDE_HEIGHT };
  const guideY = box.y + fieldsBox.height;
  return [
    drawBox(box),
    ...drawWritingLines(fieldsBox),
    drawElement('path', { d: `M${box.x} ${guideY}h${box.width}`, ...OUTLINE }),
    drawElement(
      'g',
      { transform: `translate(${box.x + PADDING} ${guideY})` },
      ...drawFillingGuide(),
    ),
  ];
}
