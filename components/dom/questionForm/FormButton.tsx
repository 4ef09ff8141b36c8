import type { ReactNode } from 'react';

import type { FormControl } from '@/lib/editor/formLayout';

import { useFormContext } from './formContext';

export interface FormButtonProps {
  control: FormControl;
  className: string;
  children?: ReactNode;
}

/** A control that sends its action to the native side and leaves the caret where it is. */
export function FormButton({ control, className, children }: FormButtonProps): ReactNode {
  const { onAction } = useFormContext();

  return (
    <button
      type="button"
      role={control.isChecked === undefined ? undefined : 'radio'}
      aria-label={control.label ?? control.text}
      aria-checked={control.isChecked}
      className={`form-button ${className}`}
      onMouseDown={(event) => event.preventDefault()}
      onClick={() => onAction(control.action)}
    >
      {children ?? control.text}
    </button>
  );
}
