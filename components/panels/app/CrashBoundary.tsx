import { Component, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorView } from '@/components/ui/ErrorView';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/hooks/app/navigateBack';
import { i18n } from '@/lib/i18n';

export interface CrashBoundaryProps {
  /** Offers Go back, which needs a mounted navigator. */
  canLeave?: boolean;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Shows the error screen for a failed render. Unsaved edits live above it, in the workspace. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <ErrorView
          message={i18n.t('errors.crash')}
          onRetry={() => this.setState({ hasCrashed: false })}
        >
          {this.props.canLeave && (
            <ActionButton label={i18n.t('errors.goBack')} variant="text" onPress={navigateBack} />
          )}
        </ErrorView>
      </Screen>
    );
  }
}
