import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { FieldRow } from '@/lib/editor/formLayout';

import { FormButton } from './FormButton';
import { useFormContext } from './formContext';
import { FormIcon } from './FormIcon';
import { FormMessage } from './FormMessage';
import { FormPicker } from './FormPicker';

export interface FormFieldProps {
  row: FieldRow;
}

/** A card around one rich text field, with its marker, controls and error. */
export function FormField({ row }: FormFieldProps): ReactNode {
  const { label, placeholder, lastLineHint, size, error, marker, tag, picker, remove } = row;
  const view = useFormContext().fieldViews[row.id];
  const containerRef = useRef<HTMLDivElement>(null);
  const isInvalid = error !== undefined;

  useLayoutEffect(() => {
    if (containerRef.current)
      view?.attach(containerRef.current, { label, placeholder, lastLineHint, isInvalid });
  }, [view, label, placeholder, lastLineHint, isInvalid]);

  return (
    <>
      <div className="form-field" data-size={size} data-invalid={isInvalid} data-tagged={!!tag}>
        {typeof marker === 'string' && <span className="form-marker">{marker}</span>}
        {typeof marker === 'object' && (
          <FormButton control={marker} className="form-marker">
            <span>{marker.text}</span>
          </FormButton>
        )}
        <div ref={containerRef} className="form-field-editor" />
        {tag && <span className="form-tag">{tag}</span>}
        {picker && <FormPicker control={picker} />}
        {remove && (
          <FormButton control={remove} className="form-icon-button">
            <FormIcon name="close" />
          </FormButton>
        )}
      </div>
      {error && <FormMessage severity="error" text={error} />}
    </>
  );
}
