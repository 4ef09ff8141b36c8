import {
  createEmptyPaper,
  createEmptySection,
  type Directions,
  type Paper,
  type Section,
} from '@/lib/paper/paper';
import { createEmptyQuestion, type Question, type QuestionOption } from '@/lib/paper/question';
import { ANSWER_LINE_HEIGHT_PT } from '@/lib/richText/attributes';
import {
  createBlank,
  createEquation,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import type {
  BlockNode,
  FigureNode,
  ParagraphAttrs,
  ParagraphNode,
  RichText,
} from '@/lib/richText/types';

/** Text with one paragraph per line, `$latex$` for an equation and `____` for a blank. */
export type SampleText = string | (string | BlockNode)[];

function parseSampleLine(line: string, attrs: Partial<ParagraphAttrs> = {}): ParagraphNode {
  const content = line.split(/(\$[^$]+\$|____)/).map((token) => {
    if (token === '____') return createBlank();
    return token.startsWith('$') ? createEquation(token.slice(1, -1)) : token;
  });
  return createParagraph(content, attrs);
}

export function parseSampleText(text: SampleText): RichText {
  return createRichText(
    [text]
      .flat()
      .flatMap((item): BlockNode[] =>
        typeof item === 'string' ? item.split('\n').map((line) => parseSampleLine(line)) : [item],
      ),
  );
}

export function createNumberedText(lines: string[]): RichText {
  return createRichText([createOrderedList(lines.map((line) => [parseSampleLine(line)]))]);
}

export function createSampleTable(rows: string[][]): BlockNode {
  return createTable(
    rows.map((cells) =>
      cells.map((cell) => createTableCell([parseSampleLine(cell, { align: 'center' })])),
    ),
  );
}

export function centerFigure(figure: FigureNode): BlockNode {
  return createParagraph([figure], { align: 'center' });
}

export function addAnswerLines(lineCount: number, question: Question): Question {
  return {
    ...question,
    answerSpace: { style: 'lines', heightPt: lineCount * ANSWER_LINE_HEIGHT_PT },
  };
}

const MIN_LONG_ANSWER_MARKS = 4;

/** Builds one sample paper. Its ids derive from `paperId`, so its sets are the same on each run. */
export class SamplePaperBuilder {
  private idCount = 0;

  constructor(private readonly paperId: string) {}

  private readonly generateId = (): string => `${this.paperId}-${++this.idCount}`;

  private createOptions(texts: SampleText[]): QuestionOption[] {
    return texts.map((text) => ({ id: this.generateId(), content: parseSampleText(text) }));
  }

  private createQuestion(stem: SampleText, fields: Partial<Question>): Question {
    return createEmptyQuestion(this.generateId, { stem: parseSampleText(stem), ...fields });
  }

  createMcq(stem: SampleText, optionTexts: SampleText[], answerIndex: number, marks = 1): Question {
    const options = this.createOptions(optionTexts);
    return this.createQuestion(stem, {
      type: 'mcq',
      options,
      correctOptionId: options[answerIndex]?.id ?? null,
      marks,
    });
  }

  createWritten(marks: number, stem: SampleText, answer: SampleText): Question {
    return this.createQuestion(stem, {
      type: marks >= MIN_LONG_ANSWER_MARKS ? 'long' : 'short',
      marks,
      answerKey: parseSampleText(answer),
    });
  }

  createFillBlank(stem: SampleText, answer: string): Question {
    return this.createQuestion(stem, { type: 'fillBlank', answerKey: parseSampleText(answer) });
  }

  createTrueFalse(stem: string, trueFalseKey: boolean): Question {
    return this.createQuestion(stem, { type: 'trueFalse', trueFalseKey });
  }

  createMatch(marks: number, stem: string, pairs: [SampleText, SampleText][]): Question {
    const matchLeftItems = this.createOptions(pairs.map(([left]) => left));
    const matchRightItems = this.createOptions(pairs.map(([, right]) => right));
    const matchKey = Object.fromEntries(
      matchLeftItems.map(({ id }, index) => [id, matchRightItems[index]?.id ?? '']),
    );
    return this.createQuestion(stem, {
      type: 'match',
      marks,
      matchLeftItems,
      matchRightItems,
      matchKey,
    });
  }

  createParts(stem: SampleText, parts: Question[]): Question {
    return this.createQuestion(stem, { parts });
  }

  createAlternatives(...alternatives: Question[]): Question {
    return this.createQuestion('', { alternatives });
  }

  createDirections(text: SampleText): Directions {
    return { kind: 'directions', id: this.generateId(), content: parseSampleText(text) };
  }

  createSection(title: string, instructions: string, items: Section['items']): Section {
    return createEmptySection(this.generateId, { title, instructions, items });
  }

  createPaper(fields: Partial<Paper>): Paper {
    return createEmptyPaper(this.generateId, 0, {
      id: this.paperId,
      schoolName: 'Riverside Public School',
      className: '10',
      subject: 'Mathematics',
      ...fields,
    });
  }
}
