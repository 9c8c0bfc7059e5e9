import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { ScrollBody } from '../components/ScrollBody';

/** Stands in for the whole app if a screen throws, or storage cannot be read. */
export function Crash({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation(['core', 'common']);

  return (
    <ScrollBody>
      <EmptyState
        icon='alert-circle-outline'
        tone='danger'
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('common:retry'), onPress: resetErrorBoundary }}
      />
    </ScrollBody>
  );
}
