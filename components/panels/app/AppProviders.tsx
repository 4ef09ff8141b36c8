import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { themes } from '@/components/ui/theme';
import { i18n } from '@/lib/i18n';

export interface AppProvidersProps {
  children: ReactNode;
}

/** The contexts that the primitives need. */
export function AppProviders({ children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={themes.papers}>
            <StatusBar style="dark" />
            {children}
          </PaperProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
