import { z } from 'zod';
import { create } from 'zustand';

import { useSetting } from '@/hooks/storage/useSetting';
import {
  INITIAL_CALCULATOR_STATE,
  moveCursor,
  type CalculatorState,
} from '@/lib/calculator/calculatorState';
import { ANGLE_MODES, type AngleMode } from '@/lib/calculator/functions';
import type { SettingDefinition } from '@/lib/storage/settingRepository';

const ANGLE_MODE_SETTING: SettingDefinition<AngleMode> = {
  key: 'calculator.angleMode',
  schema: z.enum(ANGLE_MODES),
  defaultValue: 'deg',
};

/** In memory only: the expression and history outlast the screen, but not the app. */
export const useCalculatorStore = create<CalculatorState>(() => INITIAL_CALCULATOR_STATE);

/** The remembered angle unit. Changing it works the shown expression out again. */
export function useAngleMode(): [AngleMode, (angleMode: AngleMode) => void] {
  const [angleMode, setAngleMode] = useSetting(ANGLE_MODE_SETTING);

  function changeAngleMode(nextAngleMode: AngleMode): void {
    setAngleMode(nextAngleMode);
    useCalculatorStore.setState((state) => moveCursor(state, state.cursorIndex));
  }

  return [angleMode, changeAngleMode];
}
