import { createStore } from 'zustand/vanilla';

import type { RichTextAssets } from '@/lib/richText/assets';
import { createParagraph } from '@/lib/richText/builders';
import type { RichText, RichTextNode } from '@/lib/richText/types';

import { applySteps } from './applySteps';
import { createBatcher } from './batching';
import type {
  EditorCommand,
  EditorEvent,
  EditorField,
  EmbeddedNode,
  FieldSelection,
  FieldSnapshot,
  FocusTarget,
} from './bridge';
import type { EditorAction, ToolbarState } from './editorActions';

/** A WebView that the system has killed never answers a flush. */
export const FLUSH_TIMEOUT_MS = 2000;

/** A native editor that is open over the text. `node` is the tapped node that it will replace. */
export interface InsertTool {
  name: EmbeddedNode['type'] | 'ocr';
  node?: EmbeddedNode;
}

export interface EditorSessionState {
  /** The number of times that the page has loaded; 0 while it starts. */
  loadCount: number;
  toolbar: ToolbarState;
  tool: InsertTool | null;
}

export interface EditorSessionOptions {
  onFieldChange(fieldId: string, content: RichText): void;
  onSelectionChange(fieldId: string): void;
  loadAssets(root: RichTextNode): Promise<RichTextAssets>;
  onError(error: unknown): void;
}

export interface EditorConnection {
  runCommands(commandsJson: string): void;
  showKeyboard(): void;
}

/** The native end of the bridge. It holds the latest content, from which a WebView can restart. */
export class EditorSession {
  readonly stateStore = createStore<EditorSessionState>(() => ({
    loadCount: 0,
    toolbar: { enabledActions: [], activeActions: [], selectedImage: null },
    tool: null,
  }));
  private connection: EditorConnection | null = null;
  private fields = new Map<string, FieldSnapshot>();
  private lastSelection: FieldSelection | null = null;
  private pendingFocus: FocusTarget | null = null;
  private nextSequenceNumber = 1;
  private readonly flushResolvers = new Map<number, () => void>();
  private readonly enqueueCommand = createBatcher<object>((commands) =>
    this.connection?.runCommands(JSON.stringify(commands)),
  );

  constructor(private readonly options: EditorSessionOptions) {}

  private get isLoaded(): boolean {
    return this.stateStore.getState().loadCount > 0;
  }

  setConnection(connection: EditorConnection | null): void {
    this.connection = connection;
  }

  /** `ViewCommand` is the union of any commands that the DOM component adds to the editor's. */
  sendCommand<ViewCommand extends object = never>(
    command: EditorCommand | NoInfer<ViewCommand>,
  ): void {
    if (this.isLoaded) this.enqueueCommand(command);
  }

  /** Sets the fields, in reading order. Only content that the WebView lacks crosses the bridge. */
  setFields(fields: EditorField[]): void {
    const previousFields = this.fields;
    const snapshots = fields.map((field) => {
      const snapshot = previousFields.get(field.id);
      return snapshot?.content === field.content
        ? snapshot
        : {
            id: field.id,
            kind: field.kind,
            content: field.content,
            revision: this.nextSequenceNumber++,
          };
    });
    this.fields = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot]));

    const changedFields = snapshots.filter((field) => field !== previousFields.get(field.id));
    const hasSameIds = [...previousFields.keys()].join() === [...this.fields.keys()].join();
    if (changedFields.length > 0 || !hasSameIds) this.sendFields(changedFields);
  }

  /** Focuses a field of the latest `setFields`, as soon as the page has loaded. */
  focusField(fieldId: string, caret: FocusTarget['caret'] = 'end'): void {
    this.pendingFocus = { fieldId, caret };
    this.sendPendingFocus();
  }

  /** Gives the WebView the native focus, which another input may hold, and opens the keyboard. */
  showKeyboard(): void {
    this.connection?.showKeyboard();
  }

  runAction(action: EditorAction, fieldId?: string): void {
    this.sendFocusingCommand({ type: 'runAction', action, fieldId });
  }

  openTool(tool: InsertTool): void {
    this.sendCommand({ type: 'blur' });
    this.stateStore.setState({ tool });
  }

  /** Closes the open tool and, with a `command`, returns to typing. */
  closeTool(command?: EditorCommand): void {
    // A second tap on the tool's Insert can arrive before the tool has unmounted.
    if (!this.stateStore.getState().tool) return;
    this.stateStore.setState({ tool: null });
    if (command) this.sendFocusingCommand(command);
  }

  /** Resolves when every edit made so far has reached `onFieldChange`. */
  flushEdits(): Promise<void> {
    if (!this.isLoaded) return Promise.resolve();
    const requestId = this.nextSequenceNumber++;
    this.sendCommand({ type: 'flush', requestId });
    return new Promise((resolve) => {
      const finishFlush = (): void => {
        clearTimeout(timer);
        this.flushResolvers.delete(requestId);
        resolve();
      };
      const timer = setTimeout(finishFlush, FLUSH_TIMEOUT_MS);
      this.flushResolvers.set(requestId, finishFlush);
    });
  }

  /** Closes the keyboard, which commits any composition, and then flushes. Await it to leave. */
  finishEditing(): Promise<void> {
    this.sendCommand({ type: 'blur' });
    return this.flushEdits();
  }

  handleEvent(event: EditorEvent): void {
    switch (event.type) {
      case 'ready':
        return this.restoreView();
      case 'edited':
        return this.applyEdit(event.fieldId, event.revision, event.steps);
      case 'selectionChanged':
        this.lastSelection = { fieldId: event.fieldId, selection: event.selection };
        if (JSON.stringify(event.toolbar) !== JSON.stringify(this.stateStore.getState().toolbar))
          this.stateStore.setState({ toolbar: event.toolbar });
        return this.options.onSelectionChange(event.fieldId);
      case 'nodeTapped':
        // A picture has no editor to reopen: the toolbar shows its controls.
        if (event.node.type !== 'picture')
          this.openTool({ name: event.node.type, node: event.node });
        return;
      case 'assetsRequested':
        return void this.options
          .loadAssets(createParagraph(event.nodes))
          .then(
            (assets) => this.sendCommand({ type: 'provideAssets', assets }),
            this.options.onError,
          );
      case 'flushed':
        return this.flushResolvers.get(event.requestId)?.();
    }
  }

  private restoreView(): void {
    this.stateStore.setState(({ loadCount }) => ({ loadCount: loadCount + 1 }));
    this.sendFields([...this.fields.values()]);
    if (this.lastSelection) this.sendCommand({ type: 'restoreSelection', ...this.lastSelection });
    this.sendPendingFocus();
  }

  private applyEdit(fieldId: string, revision: number, steps: unknown[]): void {
    const field = this.fields.get(fieldId);
    if (field?.revision !== revision) return;
    try {
      field.content = applySteps(field.content, steps);
    } catch (error) {
      // The two ends disagree. Show the content that is saved, so that later edits apply again.
      field.revision = this.nextSequenceNumber++;
      this.sendFields([field]);
      return this.options.onError(error);
    }
    this.options.onFieldChange(fieldId, field.content);
  }

  private sendFields(changedFields: FieldSnapshot[]): void {
    this.sendCommand({ type: 'setFields', fieldIds: [...this.fields.keys()], changedFields });
  }

  private sendPendingFocus(): void {
    if (!this.pendingFocus || !this.isLoaded) return;
    this.sendFocusingCommand({ type: 'focusField', ...this.pendingFocus });
    this.pendingFocus = null;
  }

  private sendFocusingCommand(command: EditorCommand): void {
    this.showKeyboard();
    this.sendCommand(command);
  }
}
