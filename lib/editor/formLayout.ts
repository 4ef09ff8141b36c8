/**
 * A form of rich text fields, described as data. The native side decides every row, label and
 * error; the WebView draws them and sends back the `action` of each control that is pressed.
 */

import type { EditorCommand, EditorEvent } from './bridge';

export interface FormControl<Action = unknown> {
  text: string;
  /** Announced by screen readers in place of `text`. */
  label?: string;
  /** Set on a switch, and on a control that is one of several choices. */
  isChecked?: boolean;
  action: Action;
}

export interface FieldRow<Action = unknown> {
  type: 'field';
  /** The id of the editor field. */
  id: string;
  label: string;
  placeholder: string;
  /** Shown on an empty last line that has the caret. */
  lastLineHint?: string;
  /** The height of the empty field. */
  size: 'line' | 'paragraph' | 'page';
  error?: string;
  /** A letter or number before the field. */
  marker?: string | FormControl<Action>;
  /** Highlights the field and is shown after it. */
  tag?: string;
  picker?: FormControl<Action>;
  remove?: FormControl<Action>;
}

export interface GroupRow<Action = unknown> {
  type: 'group';
  id: string;
  title: string;
  label: string;
  isActive: boolean;
  summary: FormControl<Action>;
  picker?: FormControl<Action>;
  menu: FormControl<Action>;
  rows: FormRow<Action>[];
}

/** `id` is unique among a row's siblings. */
export type FormRow<Action = unknown> =
  | FieldRow<Action>
  | GroupRow<Action>
  | { type: 'caption' | 'divider' | 'error' | 'warning'; id: string; text: string }
  | { type: 'chips' | 'answers'; id: string; label: string; controls: FormControl<Action>[] }
  | { type: 'buttons'; id: string; variant: 'tinted' | 'outlined'; controls: FormControl<Action>[] }
  | { type: 'link'; id: string; control: FormControl<Action>; description: string }
  | { type: 'switch'; id: string; control: FormControl<Action> };

export interface FormLayout<Action = unknown> {
  /** A new id scrolls the form to its top. */
  id: string;
  rows: FormRow<Action>[];
  /** Each increase scrolls the first error into view. */
  failedSubmitCount: number;
}

export type FormCommand = EditorCommand | { type: 'showLayout'; layout: FormLayout };
export type FormEvent = EditorEvent | { type: 'controlPressed'; action: unknown };
