import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { PageEditorDomProps } from '@/components/dom/document/PageEditorDom';
import type { DocumentEvent } from '@/lib/document/editing/documentBridge';
import { DocumentHost } from '@/lib/document/editing/documentHost';

import { FakeField } from './FakeField';
import { FakePageView } from './fakePageView';

/** Stands in for the page editor's WebView: the real host behind an asynchronous JSON bridge. */
export default function FakePageEditor({ ref, onEvent, dom }: PageEditorDomProps) {
  function emitEvent(event: DocumentEvent) {
    const eventJson = JSON.stringify(event);
    void Promise.resolve().then(() => onEvent(JSON.parse(eventJson)));
  }

  const [host] = useState(
    () => new DocumentHost(emitEvent, (options) => new FakePageView(options, emitEvent)),
  );
  const [view, setView] = useState<FakePageView>();

  useImperativeHandle(ref, () => ({
    runCommands(commandsJson) {
      for (const command of JSON.parse(commandsJson)) host.runCommand(command);
      setView(host.getView());
    },
  }));
  useEffect(() => onEvent({ type: 'ready' }), [onEvent]);

  return (
    <View testID="page-editor" {...{ onRenderProcessGone: dom?.onRenderProcessGone }}>
      {view && <FakeField label="Document text" view={view} />}
    </View>
  );
}
