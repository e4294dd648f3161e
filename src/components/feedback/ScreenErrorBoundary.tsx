import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { getText } from '../../localization/text';
import { ErrorScreen } from './ErrorScreen';

export function ScreenErrorBoundary({
  onBack,
  children,
}: {
  onBack?: () => void;
  children: ReactNode;
}) {
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={resetFailedQueries}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen
          title={getText('errors.screenTitle')}
          message={getText('errors.screenMessage')}
          onRetry={resetErrorBoundary}
          onBack={onBack}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
