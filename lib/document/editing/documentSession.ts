import { createStore } from 'zustand/vanilla';

import type { EditorSession } from '@/lib/editor/editorSession';

import type {
  DocumentCommand,
  DocumentEdit,
  DocumentEvent,
  PageSettings,
  PageViewState,
  SelectionContext,
} from './documentBridge';

export interface DocumentSessionState {
  status: 'loading' | 'ready' | 'error';
  context: SelectionContext;
  view: PageViewState;
}

export interface DocumentSessionOptions {
  getSettings(): PageSettings;
  onSettingsChange(settings: PageSettings): void;
}

/** The native end of the page editor. `editor` holds the body, as its only field. */
export class DocumentSession {
  readonly stateStore = createStore<DocumentSessionState>(() => ({
    status: 'loading',
    context: {
      headingLevel: null,
      allowsHeading: false,
      columnCount: 1,
      isFirstSection: true,
      imagePlacement: null,
      selectedBlockType: null,
    },
    view: { pageIndex: 0, pageCount: 1, isTyping: false, textWidthPt: 0, imageFrame: null },
  }));

  constructor(
    readonly editor: EditorSession,
    private readonly options: DocumentSessionOptions,
  ) {}

  editDocument(edit: DocumentEdit): void {
    this.sendCommand({ type: 'editDocument', edit });
  }

  startTyping(): void {
    this.editor.showKeyboard();
    this.sendCommand({ type: 'startTyping' });
  }

  stopTyping(): void {
    this.sendCommand({ type: 'stopTyping' });
  }

  handleEvent(event: DocumentEvent): void {
    switch (event.type) {
      case 'ready': {
        const { pageSetup, columnCount, footer } = this.options.getSettings();
        this.stateStore.setState({ status: 'loading' });
        this.editor.handleEvent(event);
        return this.sendCommand({
          type: 'loadSettings',
          settings: { pageSetup, columnCount, footer },
        });
      }
      case 'settingsChanged':
        return this.options.onSettingsChange(event.settings);
      case 'contextChanged':
        return this.stateStore.setState({ context: event.context });
      case 'viewChanged':
        return this.stateStore.setState({ status: 'ready', view: event.view });
      case 'layoutFailed':
        return this.stateStore.setState({ status: 'error' });
      default:
        return this.editor.handleEvent(event);
    }
  }

  private sendCommand(command: DocumentCommand): void {
    this.editor.sendCommand<DocumentCommand>(command);
  }
}
