import type { ReactNode } from 'react';

import type { GroupRow } from '@/lib/editor/formLayout';

import { FormButton } from './FormButton';
import { FormIcon } from './FormIcon';
import { FormPicker } from './FormPicker';

export interface FormGroupProps {
  row: GroupRow;
  children: ReactNode;
}

/** A titled, indented run of rows: a part or an alternative. */
export function FormGroup({ row, children }: FormGroupProps): ReactNode {
  return (
    <div role="group" aria-label={row.label} className="form-group" data-active={row.isActive}>
      <div className="form-group-header">
        <span className="form-group-title">{row.title}</span>
        {row.picker && <FormPicker control={row.picker} />}
        <FormButton control={row.summary} className="form-group-summary" />
        <FormButton control={row.menu} className="form-icon-button">
          <FormIcon name="ellipsis" />
        </FormButton>
      </div>
      <div className="form-rows form-group-rows">{children}</div>
    </div>
  );
}
