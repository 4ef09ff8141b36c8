import { useRef, useState } from 'react';

import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useServices } from '@/hooks/app/useServices';
import { useImportedPictureWriter } from '@/hooks/docx/useImportedPictureWriter';
import { yieldToEventLoop } from '@/lib/common/scheduling';
import { PLACEHOLDER_KINDS, type ImportLoss, type LossKind } from '@/lib/docx/import/importedDocx';
import { describeImportError } from '@/lib/questionImport/describeImportError';
import type { SplitEntry } from '@/lib/questionImport/entries/entry';
import { QuestionImportError } from '@/lib/questionImport/limits';
import { splitFile, splitTableByColumn, type QuestionTable } from '@/lib/questionImport/splitFile';
import { splitText } from '@/lib/questionImport/splitQuestions';
import { readFileContent } from '@/lib/reader/readFileContent';
import type { PickedFile } from '@/lib/services/coreServices';

/** A paper has its own fonts and margins, so only lost content is worth reporting. */
const CONTENT_LOSS_KINDS: LossKind[] = [
  ...PLACEHOLDER_KINDS,
  'legacyFont',
  'hiddenText',
  'strikethrough',
];
/** The share of the progress bar that precedes storing the pictures. */
const READING_SHARE = 0.8;

export interface SourceFile {
  name: string;
  losses: ImportLoss[];
  skippedSheetNames: string[];
}

export type SourceStep =
  | { name: 'text'; errorMessage?: string }
  | { name: 'reading'; fileName: string; fraction?: number }
  | { name: 'column'; table: QuestionTable; file: SourceFile }
  | { name: 'review'; entries: SplitEntry[]; file?: SourceFile };

export interface ImportSource {
  step: SourceStep;
  isSplitting: boolean;
  submitText: (text: string) => void;
  openFile: () => void;
  chooseColumn: (columnIndex: number) => void;
  /** Abandons the file or the review, and deletes the pictures that were stored for it. */
  returnToText: () => void;
}

function createReviewStep(entries: SplitEntry[], file?: SourceFile): SourceStep {
  if (entries.length === 0) throw new QuestionImportError('noText', 'entries is empty');
  return { name: 'review', entries, file };
}

/** Turns typed text or a picked file into entries to review. */
export function useImportSource(): ImportSource {
  const { fileStore, generateId, pickFile } = useServices();
  const { writePictures, deletePictures } = useImportedPictureWriter();
  const [step, setStep] = useState<SourceStep>({ name: 'text' });
  const picturePathsRef = useRef<string[]>([]);
  const isCancelledRef = useRef(false);

  function showText(errorMessage?: string): void {
    void deletePictures(picturePathsRef.current);
    setStep({ name: 'text', errorMessage });
  }

  async function readFile(file: PickedFile): Promise<SourceStep> {
    function reportProgress(fraction?: number): void {
      if (isCancelledRef.current) throw new Error('The import was cancelled');
      setStep({ name: 'reading', fileName: file.name, fraction });
    }
    reportProgress();
    const content = await readFileContent(file, () => fileStore.readBytes(file.uri), {
      generateId,
      onProgress: (fraction) => reportProgress(READING_SHARE * fraction),
    });
    const split = await splitFile(content, generateId);
    const sourceFile: SourceFile = {
      name: file.name,
      losses: [],
      skippedSheetNames: split.skippedSheetNames,
    };
    if (content.kind === 'docx') {
      picturePathsRef.current = content.imported.pictures.map(({ filePath }) => filePath);
      const losses = await writePictures(content.imported, (fraction) =>
        reportProgress(READING_SHARE + (1 - READING_SHARE) * fraction),
      );
      sourceFile.losses = losses.filter(({ kind }) => CONTENT_LOSS_KINDS.includes(kind));
    }
    reportProgress(1);
    return split.kind === 'entries'
      ? createReviewStep(split.entries, sourceFile)
      : { name: 'column', table: split.table, file: sourceFile };
  }

  const fileAction = useAsyncAction(
    async () => {
      isCancelledRef.current = false;
      // No type filter: chat apps save files with a generic MIME type.
      const file = await pickFile();
      if (file) setStep(await readFile(file));
    },
    (error) =>
      isCancelledRef.current
        ? deletePictures(picturePathsRef.current)
        : showText(describeImportError(error)),
  );

  const splitAction = useAsyncAction(
    async (split: () => SplitEntry[], file?: SourceFile) => {
      await yieldToEventLoop();
      setStep(createReviewStep(split(), file));
    },
    (error) => showText(describeImportError(error)),
  );

  return {
    step,
    isSplitting: splitAction.isRunning,
    submitText: (text) => splitAction.run(() => splitText(text, generateId)),
    openFile: fileAction.run,
    chooseColumn: (columnIndex) => {
      if (step.name === 'column')
        void splitAction.run(
          () => splitTableByColumn(step.table, columnIndex, generateId),
          step.file,
        );
    },
    returnToText: () => {
      isCancelledRef.current = true;
      showText();
    },
  };
}
