import type { ReactNode } from 'react';

import type { FormRow } from '@/lib/editor/formLayout';

import { FormButton } from './FormButton';
import { FormChips } from './FormChips';
import { FormField } from './FormField';
import { FormGroup } from './FormGroup';
import { FormIcon } from './FormIcon';
import { FormMessage } from './FormMessage';

export interface FormRowViewProps {
  row: FormRow;
}

/** Draws one row of a form layout. */
export function FormRowView({ row }: FormRowViewProps): ReactNode {
  switch (row.type) {
    case 'field':
      return <FormField row={row} />;
    case 'group':
      return (
        <FormGroup row={row}>
          {row.rows.map((child) => (
            <FormRowView key={child.id} row={child} />
          ))}
        </FormGroup>
      );
    case 'caption':
    case 'divider':
      return <div className={`form-${row.type}`}>{row.text}</div>;
    case 'error':
    case 'warning':
      return <FormMessage severity={row.type} text={row.text} />;
    case 'chips':
      return <FormChips label={row.label} controls={row.controls} />;
    case 'answers':
      return (
        <div role="radiogroup" aria-label={row.label} className="form-buttons">
          {row.controls.map((control) => (
            <FormButton key={control.text} control={control} className="form-answer">
              {control.isChecked && <FormIcon name="checkmark" />}
              {control.text}
            </FormButton>
          ))}
        </div>
      );
    case 'buttons':
      return (
        <div className="form-buttons" data-variant={row.variant}>
          {row.controls.map((control) => (
            <FormButton key={control.text} control={control} className={`form-${row.variant}`}>
              <FormIcon name="add" />
              {control.text}
            </FormButton>
          ))}
        </div>
      );
    case 'switch':
      return (
        <FormButton control={row.control} role="switch" className="form-link">
          <FormIcon name="bank" />
          <span>{row.control.text}</span>
          <i className="form-switch">
            <FormIcon name="checkmark" />
          </i>
        </FormButton>
      );
    case 'link':
      return (
        <FormButton
          control={{ ...row.control, label: `${row.control.text} ${row.description}` }}
          className="form-link"
        >
          <FormIcon name="options" />
          <span>
            {row.control.text}
            <small>{row.description}</small>
          </span>
          <FormIcon name="chevronForward" />
        </FormButton>
      );
  }
}
