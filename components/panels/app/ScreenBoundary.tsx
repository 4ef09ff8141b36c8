import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ScreenActiveContext } from '@/hooks/app/useIsScreenActive';

import { CrashBoundary } from './CrashBoundary';

interface ScreenBoundaryProps {
  children: ReactNode;
}

function ScreenBoundary({ children }: ScreenBoundaryProps): ReactNode {
  return (
    <ScreenActiveContext value={useIsFocused()}>
      <CrashBoundary canLeave>{children}</CrashBoundary>
    </ScreenActiveContext>
  );
}

/** A navigator's `screenLayout`: tells each route whether it is shown and contains its crashes. */
export function renderScreenBoundary({ children }: ScreenBoundaryProps): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
