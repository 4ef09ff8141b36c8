import type { Locator, Page } from '@playwright/test';

import {
  convertToCanvas,
  convertToFigure,
  getCanvasScale,
  type Viewport,
} from '@/lib/figure/studio/viewport';
import { getCenter, type Bounds } from '@/lib/figure/vector';

import { tapButton } from './appPage';
import { openQuestionForm, tapRadio } from './questionForm';
import { dragFingers, type ScreenPoint } from './touchGestures';

/** A position in dp from the centre of a phone's canvas. It is scaled up on a tablet. */
export type CanvasOffset = [x: number, y: number];

function getCanvas(page: Page): Locator {
  return page.getByRole('group', { name: 'Drawing area' });
}

async function readBounds(locator: Locator): Promise<Bounds> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

export async function readCenter(locator: Locator): Promise<ScreenPoint> {
  return getCenter(await readBounds(locator));
}

/** Maps a `CanvasOffset` to the screen. */
async function readCanvasTransform(page: Page): Promise<Viewport> {
  const bounds = await readBounds(getCanvas(page));
  return { zoom: getCanvasScale(bounds), offset: getCenter(bounds) };
}

/** Opens an empty studio from a new question. */
export async function openStudio(page: Page): Promise<void> {
  await openQuestionForm(page);
  await tapButton(page, 'Diagram');
  await getCanvas(page).waitFor();
}

export async function chooseTemplate(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Templates');
  await tapButton(page, name);
}

/** Returns where the point labelled `label` is, to the nearest dp. */
export async function readPointOffset(page: Page, label: string): Promise<CanvasOffset> {
  const position = await readCenter(page.getByRole('img', { name: `Point ${label}`, exact: true }));
  const { x, y } = convertToFigure(await readCanvasTransform(page), position);
  return [Math.round(x) + 0, Math.round(y) + 0];
}

export async function tapCanvas(page: Page, ...offsets: CanvasOffset[]): Promise<void> {
  const transform = await readCanvasTransform(page);
  for (const [x, y] of offsets) {
    const position = convertToCanvas(transform, { x, y });
    await page.touchscreen.tap(position.x, position.y);
  }
}

/** Drags one finger along each of `paths`. */
export async function dragOnCanvas(
  page: Page,
  ...paths: [from: CanvasOffset, to: CanvasOffset][]
): Promise<void> {
  const transform = await readCanvasTransform(page);
  const locate = ([x, y]: CanvasOffset): ScreenPoint => convertToCanvas(transform, { x, y });
  await dragFingers(
    page,
    paths.map(([from, to]) => ({ from: locate(from), to: locate(to) })),
  );
}

export async function drawWithTool(
  page: Page,
  toolName: string,
  ...offsets: CanvasOffset[]
): Promise<void> {
  await tapRadio(page, toolName);
  await tapCanvas(page, ...offsets);
}
