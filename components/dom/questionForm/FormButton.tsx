import type { MouseEvent, ReactNode } from 'react';

import type { FormControl } from '@/lib/editor/formLayout';

import { useFormContext } from './formContext';

export interface FormButtonProps {
  control: FormControl;
  className: string;
  /** The role of a control that has `isChecked`. */
  role?: 'radio' | 'switch';
  children?: ReactNode;
}

/** A control that sends its action to the native side and leaves the caret where it is. */
export function FormButton({
  control,
  className,
  role = 'radio',
  children,
}: FormButtonProps): ReactNode {
  const { onAction } = useFormContext();

  function handleClick({ detail: tapCount }: MouseEvent): void {
    // The second tap of a double tap could land on the row that has replaced a removed one.
    if (tapCount <= 1) onAction(control.action);
  }

  return (
    <button
      type="button"
      role={control.isChecked === undefined ? undefined : role}
      aria-label={control.label ?? control.text}
      aria-checked={control.isChecked}
      className={`form-button ${className}`}
      onMouseDown={(event) => event.preventDefault()}
      onClick={handleClick}
    >
      {children ?? control.text}
    </button>
  );
}
