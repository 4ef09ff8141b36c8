import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { parseDecimal } from '@/lib/common/numbers';

export interface NumberInputOptions {
  value: number | null;
  minimum: number;
  maximum: number;
  isInteger?: boolean;
  /** Called only with valid numbers. */
  onChange: (value: number) => void;
  /** Makes the field optional: called when its text is emptied. */
  onClear?: () => void;
  /** Called after each edit, so that a form can refuse to submit invalid text. */
  onValidityChange?: (isValid: boolean) => void;
}

interface NumberText {
  text: string;
  changeText: (text: string) => void;
  rangeError: string | undefined;
  keyboardType: KeyboardTypeOptions;
}

function getKeyboardType({ minimum, isInteger }: NumberInputOptions): KeyboardTypeOptions {
  // The iOS number pads have no minus key.
  if (minimum < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** Holds the text of a number input, validates it, and follows outside changes of `value`. */
export function useNumberText(options: NumberInputOptions): NumberText {
  const { value, minimum, maximum, isInteger, onChange, onClear, onValidityChange } = options;
  const { t } = useTranslation();
  const [text, setText] = useState(String(value ?? ''));
  const [wasEdited, setWasEdited] = useState(false);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (parseDecimal(text) !== value) setText(String(value ?? ''));
  }

  function isValidText(candidate: string): boolean {
    if (candidate.trim() === '') return onClear !== undefined;
    const number = parseDecimal(candidate);
    return (
      number !== null &&
      number >= minimum &&
      number <= maximum &&
      (!isInteger || Number.isInteger(number))
    );
  }

  function changeText(nextText: string): void {
    const isValid = isValidText(nextText);
    setText(nextText);
    setWasEdited(true);
    onValidityChange?.(isValid);
    if (!isValid) return;
    const number = parseDecimal(nextText);
    if (number === null) onClear?.();
    else onChange(number);
  }

  const rangeMessage = t(isInteger ? 'fields.integerRange' : 'fields.numberRange', {
    minimum,
    maximum,
  });
  const isUntouched = text === '' && !wasEdited;
  return {
    text,
    changeText,
    rangeError: isUntouched || isValidText(text) ? undefined : rangeMessage,
    keyboardType: getKeyboardType(options),
  };
}
