import { useState } from 'react';

/**
 * Holds an input's text beside the input and follows later changes of `value`. A value that is
 * owned outside a portal arrives one render late, which would move the caret on each key.
 */
export function useInputText(
  value: string,
  onChangeText: (text: string) => void,
): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return [text, changeText];
}
