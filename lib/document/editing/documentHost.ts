import { chainCommands, createParagraphNear } from 'prosemirror-commands';
import { NodeSelection, Selection, type Command, type EditorState } from 'prosemirror-state';

import { stripContinuationMarks } from '@/lib/document/layout/continuationMarks';
import type { EditorEvent } from '@/lib/editor/bridge';
import { EDITOR_ACTIONS } from '@/lib/editor/editorActions';
import { EditorHost, type FieldView, type FieldViewOptions } from '@/lib/editor/editorHost';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';

import {
  findSectionBreak,
  insertBreak,
  removeSectionBreak,
  setSectionColumnCount,
} from './breakCommands';
import {
  BODY_FIELD_ID,
  type DocumentCommand,
  type DocumentEdit,
  type DocumentEvent,
  type PageSettings,
  type SelectionContext,
} from './documentBridge';
import { canToggleHeading, getHeadingLevel, toggleHeading } from './headingCommands';
import { getImagePlacement, setImagePlacement } from './imagePlacement';
import { isPageSettingsStep, PageSettingsStep } from './pageSettingsStep';
import { skipRepeats } from './skipRepeats';

export interface DocumentView extends FieldView {
  setSettings(settings: PageSettings): void;
  /** Gives up the focus and zooms out to the page's width. */
  stopTyping(): void;
}

/** The WebView's end of the page editor: an `EditorHost` of one field, plus the page settings. */
export class DocumentHost<View extends DocumentView> {
  private readonly editorHost: EditorHost<View>;
  private settings: PageSettings = {
    pageSetup: DEFAULT_PAGE_SETUP,
    columnCount: 1,
    footer: { text: '', pageNumberPattern: '' },
  };
  private readonly reportContext = skipRepeats((context: SelectionContext) =>
    this.emitEvent({ type: 'contextChanged', context }),
  );

  constructor(
    private readonly emitEvent: (event: DocumentEvent) => void,
    createView: (options: FieldViewOptions) => View,
  ) {
    this.editorHost = new EditorHost(
      (event) => this.forwardEvent(event),
      ({ state, ...options }) => {
        const startState = state.apply(state.tr.setSelection(Selection.atStart(state.doc)));
        const view = createView({ ...options, state: startState });
        view.setSettings(this.settings);
        return view;
      },
    );
  }

  getView(): View | undefined {
    return this.editorHost.getView(BODY_FIELD_ID);
  }

  runCommand(command: DocumentCommand): void {
    switch (command.type) {
      case 'loadSettings':
        this.applySettings(command.settings);
        return this.updateContext();
      case 'editDocument':
        return this.editorHost.editActiveField(this.createEditCommand(command.edit));
      case 'startTyping':
        return this.getView()?.focus();
      case 'stopTyping':
        return this.getView()?.stopTyping();
      default:
        return this.editorHost.runCommand(command);
    }
  }

  destroy(): void {
    this.editorHost.destroyFields();
  }

  private createEditCommand(edit: DocumentEdit): Command {
    switch (edit.name) {
      case 'undo':
      case 'redo':
      case 'deleteSelection':
        return EDITOR_ACTIONS[edit.name].command;
      case 'addLineBesideBlock':
        return createParagraphNear;
      case 'removeSectionBreak':
        return removeSectionBreak;
      case 'toggleHeading':
        return toggleHeading(edit.level);
      case 'insertBreak':
        return insertBreak(edit.node);
      case 'setColumnCount':
        return chainCommands(
          setSectionColumnCount(edit.columnCount),
          this.createSettingsCommand({ columnCount: edit.columnCount }),
        );
      case 'setImagePlacement':
        return setImagePlacement(edit.placement, edit.textWidthPt);
      case 'changeSettings':
        return this.createSettingsCommand(edit.changes);
    }
  }

  private createSettingsCommand(changes: Partial<PageSettings>): Command {
    return (state, dispatch) => {
      const settings = { ...this.settings, ...changes };
      if (JSON.stringify(settings) === JSON.stringify(this.settings)) return false;
      dispatch?.(state.tr.step(new PageSettingsStep(this.settings, settings)));
      return true;
    };
  }

  private applySettings(settings: PageSettings): void {
    this.settings = settings;
    this.getView()?.setSettings(settings);
  }

  private forwardEvent(event: EditorEvent): void {
    if (event.type !== 'edited') {
      this.emitEvent(event);
      if (event.type === 'selectionChanged') this.updateContext();
      return;
    }
    for (const { settings } of event.steps.filter(isPageSettingsStep)) {
      this.applySettings(settings);
      this.emitEvent({ type: 'settingsChanged', settings });
    }
    const steps = stripContinuationMarks(event.steps.filter((step) => !isPageSettingsStep(step)));
    if (steps.length > 0) this.emitEvent({ ...event, steps });
  }

  private getContext(state: EditorState): SelectionContext {
    const { selection } = state;
    const sectionBreak = findSectionBreak(state);
    const node = selection instanceof NodeSelection ? selection.node : null;
    const blockType = node?.isBlock && node.isAtom ? node.type.name : null;
    return {
      headingLevel: getHeadingLevel(state),
      allowsHeading: canToggleHeading(state),
      columnCount: sectionBreak?.node.attrs.columns ?? this.settings.columnCount,
      isFirstSection: !sectionBreak,
      imagePlacement: getImagePlacement(state),
      selectedBlockType: blockType as SelectionContext['selectedBlockType'],
    };
  }

  private updateContext(): void {
    const view = this.getView();
    if (view) this.reportContext(this.getContext(view.state));
  }
}
