import { Pressable, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { i18n } from '@/lib/i18n';
import { getPlainText } from '@/lib/richText/traversal';

import type { FakeFieldView } from './fakeFieldView';

/**
 * A rich text field as a text input, followed by a button for each equation and image. Text that
 * extends the current value is typed at the caret; any other text replaces the content.
 */
export function FakeField({ label, view }: { label: string; view: FakeFieldView }) {
  const { doc } = useStore(view.store).state;
  const value = getPlainText(doc.toJSON());
  const nodeButtons: React.ReactNode[] = [];
  doc.descendants(({ type: { name }, attrs }, position) => {
    if (name !== 'equation' && name !== 'figure' && name !== 'picture') return;
    nodeButtons.push(
      <Pressable
        key={position}
        role="button"
        aria-label={i18n.t(`editor:nodes.${name}`, { latex: attrs.latex })}
        onPress={() => view.options.onNodeTap(position)}
      />,
    );
  });

  function changeText(text: string) {
    if (text.startsWith(value)) view.typeText(text.slice(value.length));
    else view.replaceText(text);
  }

  return (
    <>
      <TextInput
        aria-label={label}
        value={value}
        onFocus={() => view.focus()}
        onChangeText={changeText}
      />
      {nodeButtons}
    </>
  );
}
