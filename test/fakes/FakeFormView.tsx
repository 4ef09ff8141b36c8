import { cloneElement, useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { FormViewProps } from '@/components/dom/questionForm/FormView';
import { EditorHost } from '@/lib/editor/editorHost';
import type { FormCommand, FormControl, FormEvent, FormRow } from '@/lib/editor/formLayout';

import { FakeField } from './FakeField';
import { FakeFieldView } from './fakeFieldView';

/** Stands in for the form's WebView: the real editor host behind an asynchronous JSON bridge. */
export default function FakeFormView({ ref, onEvent }: FormViewProps) {
  function emitEvent(event: FormEvent) {
    const eventJson = JSON.stringify(event);
    void Promise.resolve().then(() => onEvent(JSON.parse(eventJson)));
  }

  const [host] = useState(() => new EditorHost(emitEvent, (options) => new FakeFieldView(options)));
  const [rows, setRows] = useState<FormRow[]>([]);

  function runCommand(command: FormCommand) {
    if (command.type === 'showLayout') return setRows(command.layout.rows);
    host.runCommand(command);
    if (command.type === 'setFields') setRows((currentRows) => [...currentRows]);
  }

  useImperativeHandle(ref, () => ({
    runCommands: (commandsJson) => JSON.parse(commandsJson).forEach(runCommand),
  }));
  useEffect(() => onEvent({ type: 'ready' }), [onEvent]);

  function renderControl(control: FormControl | string | undefined, index = 0) {
    if (typeof control !== 'object') return null;
    return (
      <Pressable
        key={index}
        role={control.isChecked === undefined ? 'button' : 'radio'}
        aria-label={control.label ?? control.text}
        aria-checked={control.isChecked}
        onPress={() => emitEvent({ type: 'controlPressed', action: control.action })}
      />
    );
  }

  function renderRow(row: FormRow) {
    return (
      <View key={row.id}>
        {'text' in row && <Text>{row.text}</Text>}
        {'controls' in row && row.controls.map(renderControl)}
        {row.type === 'link' && (
          <>
            {renderControl(row.control)}
            <Text>{row.description}</Text>
          </>
        )}
        {row.type === 'switch' && cloneElement(renderControl(row.control)!, { role: 'switch' })}
        {row.type === 'group' && (
          <>
            {[row.picker, row.summary, row.menu].map(renderControl)}
            {row.rows.map(renderRow)}
          </>
        )}
        {row.type === 'field' && host.getView(row.id) && (
          <>
            <FakeField label={row.label} view={host.getView(row.id)!} />
            {[row.marker, row.picker, row.remove].map(renderControl)}
            {row.tag && <Text>{row.tag}</Text>}
            {row.error && <Text>{row.error}</Text>}
          </>
        )}
      </View>
    );
  }

  return <View>{rows.map(renderRow)}</View>;
}
