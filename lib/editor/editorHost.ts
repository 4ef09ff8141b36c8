import { closeHistory } from 'prosemirror-history';
import {
  NodeSelection,
  Selection,
  type Command,
  type EditorState,
  type Transaction,
} from 'prosemirror-state';

import { AssetCache } from './assetCache';
import type { EditorCommand, EditorEvent, FieldSnapshot, FocusTarget } from './bridge';
import { insertNode, insertText, resizeImage } from './commands/contentCommands';
import { EDITOR_ACTIONS, getToolbarState } from './editorActions';
import { createEditorState } from './editorState';
import { getFieldKind } from './fieldKind';

/** What shows one field: in the app, a ProseMirror view. */
export interface FieldView {
  readonly state: EditorState;
  updateState(state: EditorState): void;
  focus(): void;
  blur(): void;
  /** Resolves when all input that the view has received is dispatched. */
  flushInput(): Promise<void>;
  destroy(): void;
}

export interface FieldViewOptions {
  state: EditorState;
  assets: AssetCache;
  dispatch(transaction: Transaction): void;
  onFocus(): void;
  /** Reports a tap on the equation or image at `position`. */
  onNodeTap(position: number): void;
}

interface HostedField<View> {
  id: string;
  revision: number;
  view: View;
}

/** The WebView's end of the bridge: it runs commands on its fields and reports their changes. */
export class EditorHost<View extends FieldView> {
  private fields: HostedField<View>[] = [];
  private activeField: HostedField<View> | undefined;
  private readonly assets = new AssetCache((nodes) =>
    this.emitEvent({ type: 'assetsRequested', nodes }),
  );

  constructor(
    private readonly emitEvent: (event: EditorEvent) => void,
    private readonly createView: (options: FieldViewOptions) => View,
  ) {}

  getView(fieldId: string): View | undefined {
    return this.findField(fieldId)?.view;
  }

  getActiveView(): View | undefined {
    return this.activeField?.view;
  }

  runCommand(command: EditorCommand): void {
    switch (command.type) {
      case 'setFields':
        return this.setFields(command.fieldIds, command.changedFields);
      case 'provideAssets':
        return this.assets.addAssets(command.assets);
      case 'restoreSelection':
        return this.setSelection(command.fieldId, ({ doc }) =>
          Selection.fromJSON(doc, command.selection),
        );
      case 'focusField':
        return this.focusField(command);
      case 'blur':
        return this.activeField?.view.blur();
      case 'runAction':
        if (command.fieldId) this.activeField = this.findField(command.fieldId);
        return this.editAndFocus(EDITOR_ACTIONS[command.action].command);
      case 'insertNode':
        return this.editAndFocus(insertNode(command.node));
      case 'insertText':
        return this.editAndFocus(insertText(command.text));
      case 'resizeImage':
        return this.editActiveField(resizeImage(command.widthPt));
      case 'flush':
        return void Promise.resolve(this.activeField?.view.flushInput()).then(() =>
          this.emitEvent({ type: 'flushed', requestId: command.requestId }),
        );
    }
  }

  /** Runs `command` on the field that last had focus, as an undo step of its own. */
  editActiveField(command: Command): void {
    const field = this.activeField;
    if (!field) return;
    command(field.view.state, (transaction) =>
      this.applyTransaction(field, closeHistory(transaction)),
    );
  }

  destroyFields(): void {
    this.setFields([], []);
  }

  private findField(fieldId: string): HostedField<View> | undefined {
    return this.fields.find((field) => field.id === fieldId);
  }

  private setFields(fieldIds: string[], changedFields: FieldSnapshot[]): void {
    const previousFields = this.fields;
    this.fields = fieldIds.flatMap((fieldId) => {
      const snapshot = changedFields.find((field) => field.id === fieldId);
      return snapshot ? this.createField(snapshot) : (this.findField(fieldId) ?? []);
    });
    for (const field of previousFields) if (!this.fields.includes(field)) field.view.destroy();

    // When the active field goes, the nearest earlier one takes over.
    const activeIndex = previousFields.findIndex((field) => field === this.activeField);
    const nextActiveField =
      previousFields.slice(0, activeIndex + 1).findLast((field) => this.fields.includes(field)) ??
      this.fields[0];
    if (nextActiveField !== this.activeField) this.activateField(nextActiveField);
  }

  private createField(snapshot: FieldSnapshot): HostedField<View> {
    const field: HostedField<View> = {
      id: snapshot.id,
      revision: snapshot.revision,
      view: this.createView({
        state: createEditorState(
          snapshot,
          () => this.focusNextLine(field),
          () => this.findNextLine(field) !== undefined,
        ),
        assets: this.assets,
        dispatch: (transaction) => this.applyTransaction(field, transaction),
        onFocus: () => this.activateField(field),
        onNodeTap: (position) => this.handleNodeTap(field, position),
      }),
    };
    return field;
  }

  private applyTransaction(field: HostedField<View>, transaction: Transaction): void {
    // Plugins may append transactions, such as the one that repairs a pasted table.
    const { state, transactions } = field.view.state.applyTransaction(transaction);
    const steps = transactions.flatMap((applied) => applied.steps.map((step) => step.toJSON()));
    if (steps.length > 0)
      this.emitEvent({ type: 'edited', fieldId: field.id, revision: field.revision, steps });
    field.view.updateState(state);
    const hasChanges =
      transaction.docChanged || transaction.selectionSet || transaction.storedMarksSet;
    if (hasChanges && field === this.activeField) this.activateField(field);
  }

  private activateField(field: HostedField<View> | undefined): void {
    this.activeField = field;
    if (!field) return;
    const { state } = field.view;
    this.emitEvent({
      type: 'selectionChanged',
      fieldId: field.id,
      selection: state.selection.toJSON(),
      toolbar: getToolbarState(state),
    });
  }

  private setSelection(fieldId: string, createSelection: (state: EditorState) => Selection): void {
    const field = this.findField(fieldId);
    if (!field) return;
    const { state } = field.view;
    this.activeField = field;
    this.applyTransaction(field, state.tr.setSelection(createSelection(state)));
  }

  private focusField({ fieldId, caret }: FocusTarget): void {
    this.setSelection(fieldId, ({ doc }) =>
      caret === 'end'
        ? Selection.atEnd(doc)
        : Selection.near(doc.resolve(Selection.atStart(doc).$from.end())),
    );
    this.getView(fieldId)?.focus();
  }

  private findNextLine(field: HostedField<View>): HostedField<View> | undefined {
    const nextField = this.fields[this.fields.indexOf(field) + 1];
    return nextField && getFieldKind(nextField.view.state) === 'line' ? nextField : undefined;
  }

  /** Moves on through a run of `line` fields, and closes the keyboard after the last. */
  private focusNextLine(field: HostedField<View>): void {
    const nextField = this.findNextLine(field);
    if (nextField) this.focusField({ fieldId: nextField.id, caret: 'end' });
    else field.view.blur();
  }

  private editAndFocus(command: Command): void {
    this.editActiveField(command);
    this.activeField?.view.focus();
  }

  private handleNodeTap(field: HostedField<View>, position: number): void {
    this.activeField?.view.blur();
    this.setSelection(field.id, ({ doc }) => NodeSelection.create(doc, position));
    this.emitEvent({ type: 'nodeTapped', node: field.view.state.doc.nodeAt(position)?.toJSON() });
  }
}
