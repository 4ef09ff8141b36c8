import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { GraphSource } from '@/lib/figure/compileGraph';
import type { Axes } from '@/lib/figure/figure';
import {
  getDefaultAngleMode,
  hasTrigonometry,
  normalizeExpression,
  validateGraph,
} from '@/lib/figure/studio/graphInput';

import { SymbolTextField, type SymbolKey } from './SymbolTextField';

const MAX_EXPRESSION_LENGTH = 80;
const KEY_ROWS: SymbolKey[][] = [
  [
    { text: 'x' },
    { text: 'y' },
    { text: '^2', caption: 'x²' },
    { text: '^', caption: 'xⁿ' },
    { text: '√' },
    { text: '(' },
    { text: ')' },
  ],
  ['+', '−', '/', '=', 'sin ', 'cos ', 'tan '].map((text) => ({ text })),
];

export interface GraphSheetProps {
  axes: Axes;
  initialGraph?: GraphSource;
  onSubmit: (graph: GraphSource) => void;
  onClose: () => void;
}

/** Asks for the equation of a graph. */
export function GraphSheet({ axes, initialGraph, onSubmit, onClose }: GraphSheetProps): ReactNode {
  const { t } = useTranslation('figure');
  const [text, setText] = useState(initialGraph?.expression ?? '');
  const [angleMode, setAngleMode] = useState(initialGraph?.angleMode ?? getDefaultAngleMode(axes));
  const [errorCode, setErrorCode] = useState<ReturnType<typeof validateGraph>>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorCode(null);
  }

  function submitGraph(): void {
    const graph = { expression: normalizeExpression(text), angleMode };
    const nextErrorCode = validateGraph(graph, axes);
    setErrorCode(nextErrorCode);
    if (!nextErrorCode) onSubmit(graph);
  }

  return (
    <BottomSheet
      title={t('graph.title')}
      onClose={onClose}
      footer={<ActionButton label={t('graph.confirm')} onPress={submitGraph} />}
    >
      <SymbolTextField
        label={t('graph.field')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitGraph}
        placeholder={t('graph.placeholder')}
        error={errorCode ? t(`graph.errors.${errorCode}`) : undefined}
        maxLength={MAX_EXPRESSION_LENGTH}
        keyRows={KEY_ROWS}
      />
      {hasTrigonometry(text) && (
        <SegmentedControl
          label={t('graph.angleMode')}
          choices={(['rad', 'deg'] as const).map((value) => ({
            value,
            label: t(`graph.${value}`),
          }))}
          value={angleMode}
          onChange={setAngleMode}
        />
      )}
    </BottomSheet>
  );
}
