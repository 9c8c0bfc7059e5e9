import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../core/http/apiError';
import { overTabs } from '../../utils/overTabs';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { ListSkeleton } from '../Skeleton';

interface DraftPlaceholderProps {
  title: string;
  draftId: string;
  error: ApiError | null;
  onRetry: () => void;
}

/** The screen while its draft is loading, or cannot be had. */
export function DraftPlaceholder({
  title,
  draftId,
  error,
  onRetry,
}: DraftPlaceholderProps): ReactNode {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation();
  const wasSent = error?.code === 'wrong_status';

  function openDocument(): void {
    navigation.dispatch(
      overTabs({ name: 'DocumentDetail', params: { documentId: draftId } }),
    );
  }

  return (
    <Screen>
      <Header title={title} />
      <ScrollBody>
        {!error && <ListSkeleton rows={3} />}
        {error && !wasSent && <ErrorState error={error} onRetry={onRetry} />}
        {wasSent && (
          <EmptyState
            icon='send-check-outline'
            title={t('sent.title')}
            body={t('alreadySent')}
            action={{ label: t('sent.open'), onPress: openDocument }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
