import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockingScreen } from './blocking-screen.tsx';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BlockingScreen
      icon={TriangleAlert}
      tone="warning"
      title={t('common.crashTitle')}
      message={t('common.crashHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
