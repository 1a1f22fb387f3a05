import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CrashReporter } from '../services/ports/CrashReporter';
import ActionButton from './ActionButton';
import ScreenLayout from './ScreenLayout';
import StatusMessage from './StatusMessage';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasError: boolean;
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <StatusMessage
        icon={TriangleAlert}
        title={t('crash.title')}
        description={t('crash.description')}
      >
        <ActionButton label={t('crash.restart')} onPress={onRestart} />
      </StatusMessage>
    </ScreenLayout>
  );
}

/** Reports a render error and lets the user remount the app. */
export default class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
