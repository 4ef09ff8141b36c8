import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { FormControl } from '@/lib/editor/formLayout';

import { FormButton } from './FormButton';

export interface FormChipsProps {
  label: string;
  controls: FormControl[];
}

/** One scrolling row of choices that keeps the chosen one in view. */
export function FormChips({ label, controls }: FormChipsProps): ReactNode {
  const rowRef = useRef<HTMLDivElement>(null);
  const checkedIndex = controls.findIndex((control) => control.isChecked);

  useLayoutEffect(() => {
    rowRef.current?.children[checkedIndex]?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [checkedIndex]);

  return (
    <div ref={rowRef} role="radiogroup" aria-label={label} className="form-chips">
      {controls.map((control) => (
        <FormButton key={control.text} control={control} className="form-chip" />
      ))}
    </div>
  );
}
