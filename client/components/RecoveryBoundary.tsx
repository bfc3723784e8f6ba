import { Component, type ReactNode } from 'react';

import { useLocalizer } from '@/i18n/localizerContext';

import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';
import { StatusMessage } from './StatusMessage';
import { TextButton } from './TextButton';

interface State {
  hasError: boolean;
}

/** Replaces children that fail to render. The stores live outside React, so they keep their data. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocalizer();
  return (
    <ScreenFrame title={t('common.appName')}>
      <ScrollContent>
        <StatusMessage
          icon="construct-outline"
          title={t('recovery.title')}
          message={t('recovery.message')}
        >
          <TextButton label={t('common.retry')} onPress={onRetry} />
        </StatusMessage>
      </ScrollContent>
    </ScreenFrame>
  );
}
