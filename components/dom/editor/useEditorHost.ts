import { useEffect, useState } from 'react';

import { registerPrintFonts } from '@/components/dom/fonts/printFonts';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import type { EditorEvent } from '@/lib/editor/bridge';
import { EditorHost } from '@/lib/editor/editorHost';

import { DomFieldView } from './domFieldView';

/** Creates the editor host of a DOM component, for as long as that is mounted. */
export function useEditorHost(onEvent: (event: EditorEvent) => void): EditorHost<DomFieldView> {
  const emitEvent = useStableCallback(onEvent);
  const [host] = useState(() => new EditorHost(emitEvent, (options) => new DomFieldView(options)));

  useEffect(() => {
    registerPrintFonts();
    return () => host.destroyFields();
  }, [host]);

  return host;
}
