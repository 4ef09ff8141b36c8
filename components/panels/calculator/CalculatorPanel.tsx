import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalculatorDisplay } from '@/components/domain/calculator/CalculatorDisplay';
import { CalculatorKeypad } from '@/components/domain/calculator/CalculatorKeypad';
import { HistorySheet } from '@/components/domain/calculator/HistorySheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { IconAction } from '@/components/ui/IconAction';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/tokens';
import { showUndoToast } from '@/hooks/app/toastStore';
import { useAngleMode, useCalculatorStore } from '@/hooks/calculator/calculatorStore';
import { moveCursor, replaceTerms, type Calculation } from '@/lib/calculator/calculatorState';
import { ANGLE_MODES } from '@/lib/calculator/functions';

/** The scientific calculator. */
export function CalculatorPanel(): ReactNode {
  const { t } = useTranslation('tools');
  const state = useCalculatorStore();
  const [angleMode, setAngleMode] = useAngleMode();
  const [isHyperbolic, setIsHyperbolic] = useState(false);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  function setCursorIndex(cursorIndex: number): void {
    useCalculatorStore.setState(moveCursor(state, cursorIndex));
  }

  function restoreCalculation(calculation: Calculation): void {
    setIsHistoryOpen(false);
    setAngleMode(calculation.angleMode);
    useCalculatorStore.setState(replaceTerms(state, calculation.terms));
  }

  function clearHistory(): void {
    setIsHistoryOpen(false);
    useCalculatorStore.setState({ history: [] });
    showUndoToast(t('calculator.historyCleared'), () =>
      useCalculatorStore.setState(({ history }) => ({ history: [...history, ...state.history] })),
    );
  }

  return (
    <Screen tone="tools">
      <TopBar title={t('calculator.title')}>
        <IconAction
          icon="time-outline"
          label={t('calculator.history')}
          onPress={() => setIsHistoryOpen(true)}
        />
      </TopBar>
      <View style={styles.toolbar}>
        <ChipGroup
          layout="scroll"
          label={t('calculator.angleMode')}
          choices={ANGLE_MODES.map((value) => ({
            value,
            label: t(`calculator.angleModes.${value}`),
          }))}
          value={angleMode}
          onChange={setAngleMode}
        />
        <ChoiceChip
          role="checkbox"
          label={t('calculator.hyperbolicChip')}
          accessibilityLabel={t('calculator.keys.hyperbolic')}
          isSelected={isHyperbolic}
          onPress={() => setIsHyperbolic(!isHyperbolic)}
        />
        <View style={styles.cursorButtons}>
          <IconAction
            icon="arrow-back"
            size="md"
            label={t('calculator.moveLeft')}
            isDisabled={state.cursorIndex === 0}
            onPress={() => setCursorIndex(state.cursorIndex - 1)}
          />
          <IconAction
            icon="arrow-forward"
            size="md"
            label={t('calculator.moveRight')}
            isDisabled={state.cursorIndex === state.terms.length}
            onPress={() => setCursorIndex(state.cursorIndex + 1)}
          />
        </View>
      </View>
      <CalculatorDisplay state={state} angleMode={angleMode} onMoveCursor={setCursorIndex} />
      <CalculatorKeypad angleMode={angleMode} isHyperbolic={isHyperbolic} />
      {isHistoryOpen && (
        <HistorySheet
          history={state.history}
          onSelect={restoreCalculation}
          onClear={clearHistory}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  cursorButtons: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
