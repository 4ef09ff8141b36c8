import { addVectors, offsetPosition, ORIGIN, scaleVector, type Vector } from '@/lib/figure/vector';

import { LABEL_HEIGHT_EM, type SceneContext } from './scene';

export const LABEL_GAP_EM = 0.3;

interface LabelOwner {
  id: number;
  label: string;
  labelOffset?: Vector | null;
  fontScale?: number;
}

/** Returns the offset of a label's centre from its anchor, in em. */
export type GetLabelOffset = (widthEm: number) => Vector;

/** Returns how far a label extends from its centre along `direction`, in em. */
export function getLabelReach(widthEm: number, direction: number): number {
  return (
    (Math.abs(Math.cos(direction)) * widthEm + Math.abs(Math.sin(direction)) * LABEL_HEIGHT_EM) / 2
  );
}

/** Clears a line through the anchor whose normal is `direction`. */
export function offsetFromLine(direction: number, gapEm = LABEL_GAP_EM): GetLabelOffset {
  return (widthEm) => offsetPosition(ORIGIN, direction, gapEm + getLabelReach(widthEm, direction));
}

/** Keeps the label's nearest edge or corner next to the anchor, however wide the label is. */
export function offsetFromPoint(direction: number, gapEm = LABEL_GAP_EM): GetLabelOffset {
  const cosine = Math.cos(direction);
  const sine = Math.sin(direction);
  const largerComponent = Math.max(Math.abs(cosine), Math.abs(sine));
  // Glyphs leave the corners of their box empty, so a diagonal label needs less of a gap.
  const gap = gapEm * largerComponent;
  return (widthEm) => ({
    x: cosine * (gap + widthEm / 2 / largerComponent),
    y: sine * (gap + LABEL_HEIGHT_EM / 2 / largerComponent),
  });
}

/** Adds the label of `owner` where it was dragged to, or else at its default offset. */
export function addLabel(
  { scene, measureLabel }: SceneContext,
  owner: LabelOwner,
  anchor: Vector,
  getDefaultOffset: GetLabelOffset,
): void {
  if (owner.label === '') return;
  const widthEm = measureLabel(owner.label);
  const fontSize = scene.em * (owner.fontScale ?? 1);
  const offset = owner.labelOffset ?? getDefaultOffset(widthEm);
  scene.labels.push({
    objectId: owner.id,
    text: owner.label,
    center: addVectors(anchor, scaleVector(offset, fontSize)),
    anchor,
    width: widthEm * fontSize,
    fontSize,
  });
}
