import { createContext, use } from 'react';

import type { DomFieldView } from '@/components/dom/editor/domFieldView';

interface FormContextValue {
  fieldViews: Record<string, DomFieldView | undefined>;
  onAction: (action: unknown) => void;
}

export const FormContext = createContext<FormContextValue | null>(null);

export function useFormContext(): FormContextValue {
  const value = use(FormContext);
  if (!value) throw new Error('useFormContext requires a FormContext provider');
  return value;
}
