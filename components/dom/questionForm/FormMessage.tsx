import type { ReactNode } from 'react';

import { FormIcon } from './FormIcon';

export interface FormMessageProps {
  severity: 'error' | 'warning';
  text: string;
}

/** An error or warning beside the rows that it concerns. */
export function FormMessage({ severity, text }: FormMessageProps): ReactNode {
  return (
    <div role="alert" className={`form-message form-${severity}`}>
      <FormIcon name="alert" />
      {text}
    </div>
  );
}
