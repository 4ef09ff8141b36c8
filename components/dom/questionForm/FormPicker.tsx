import type { ReactNode } from 'react';

import type { FormControl } from '@/lib/editor/formLayout';

import { FormButton } from './FormButton';
import { FormIcon } from './FormIcon';

export interface FormPickerProps {
  control: FormControl;
}

/** Shows a current choice and opens the native sheet that changes it. */
export function FormPicker({ control }: FormPickerProps): ReactNode {
  return (
    <FormButton control={control} className="form-picker">
      <span>
        {control.text}
        <FormIcon name="chevronDown" />
      </span>
    </FormButton>
  );
}
