import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../core/http/apiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  error,
  title,
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const { status, message } = toApiError(error);
  return (
    <EmptyState
      icon={status === null ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={status === null ? 'neutral' : 'danger'}
      title={title ?? t('couldNotLoad')}
      body={message}
      action={{ label: t('retry'), onPress: () => void onRetry() }}
    />
  );
}
