import type { ReactNode } from 'react';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

export type SegmentedFieldProps<Value> = SegmentedControlProps<Value> &
  Pick<FieldFrameProps, 'style'>;

/** A segmented control with a visible label. */
export function SegmentedField<Value>({
  style,
  ...controlProps
}: SegmentedFieldProps<Value>): ReactNode {
  return (
    <FieldFrame label={controlProps.label} style={style}>
      <SegmentedControl {...controlProps} />
    </FieldFrame>
  );
}
