import type { Node } from 'prosemirror-model';
import { Step, StepResult } from 'prosemirror-transform';

import type { PageSettings } from './documentBridge';

interface PageSettingsStepJson {
  stepType: 'pageSettings';
  settings: PageSettings;
}

/** Puts a change of page settings into the undo history. It leaves the content as it is. */
export class PageSettingsStep extends Step {
  constructor(
    private readonly previousSettings: PageSettings,
    private readonly settings: PageSettings,
  ) {
    super();
  }

  apply(doc: Node): StepResult {
    return StepResult.ok(doc);
  }

  invert(): Step {
    return new PageSettingsStep(this.settings, this.previousSettings);
  }

  map(): Step {
    return this;
  }

  toJSON(): PageSettingsStepJson {
    return { stepType: 'pageSettings', settings: this.settings };
  }
}

export function isPageSettingsStep(step: unknown): step is PageSettingsStepJson {
  return (step as { stepType: string }).stepType === 'pageSettings';
}
