'use dom';

import type { DOMProps } from 'expo/dom';
import { useState, type CSSProperties, type MouseEvent, type ReactNode, type Ref } from 'react';

import type { DomFieldView } from '@/components/dom/editor/domFieldView';
import { RICH_TEXT_CSS } from '@/components/dom/editor/richTextStyles';
import { useCommandListener } from '@/components/dom/editor/useCommandListener';
import { useEditorHost } from '@/components/dom/editor/useEditorHost';
import type { EditorViewHandle } from '@/lib/editor/bridge';
import type { FormCommand, FormEvent, FormLayout } from '@/lib/editor/formLayout';

import { FormContext } from './formContext';
import { FormScroller } from './FormScroller';
import { FORM_CSS } from './formStyles';

/** No prop may hold text: the WebView pastes the initial props, unescaped, into a script. */
export interface FormViewProps {
  ref: Ref<EditorViewHandle>;
  accentColor: string;
  tintColor: string;
  fontScale: number;
  /** A picture is shown at its share of this width. */
  columnWidthPt: number;
  onEvent: (event: FormEvent) => void;
  dom?: DOMProps;
}

/** The WebView of a form: it draws the layout and the rich text fields that commands send to it. */
export default function FormView({
  ref,
  accentColor,
  tintColor,
  fontScale,
  columnWidthPt,
  onEvent,
}: FormViewProps): ReactNode {
  const host = useEditorHost(onEvent);
  const [layout, setLayout] = useState<FormLayout | null>(null);
  const [fieldViews, setFieldViews] = useState<Record<string, DomFieldView | undefined>>({});

  function runCommand(command: FormCommand): void {
    if (command.type === 'showLayout') return setLayout(command.layout);
    host.runCommand(command);
    if (command.type === 'setFields')
      setFieldViews(Object.fromEntries(command.fieldIds.map((id) => [id, host.getView(id)])));
  }

  function revealCaret(): void {
    const view = host.getActiveView();
    if (view?.editorView.hasFocus()) view.revealSelection();
  }

  /** iOS has no Back button to close the keyboard with. */
  function blurOnBackgroundTap({ target }: MouseEvent): void {
    if (target instanceof Element && !target.closest('.form-field, .form-button'))
      host.getActiveView()?.blur();
  }

  useCommandListener(ref, runCommand, () => onEvent({ type: 'ready' }));

  const variables = {
    '--accent': accentColor,
    '--tint': tintColor,
    '--font-scale': fontScale,
    '--column-width-pt': columnWidthPt,
  };

  return (
    <div className="form-view" style={variables as CSSProperties} onClick={blurOnBackgroundTap}>
      <style>{RICH_TEXT_CSS + FORM_CSS}</style>
      <FormContext
        value={{ fieldViews, onAction: (action) => onEvent({ type: 'controlPressed', action }) }}
      >
        {layout && <FormScroller key={layout.id} layout={layout} onShrink={revealCaret} />}
      </FormContext>
    </div>
  );
}
