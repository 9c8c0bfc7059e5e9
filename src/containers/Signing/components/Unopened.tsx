import { deadLinkCodeSchema } from '@paraph/domain/schemas/signing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Bone, Skeleton } from '../../../components/Skeleton';
import { toApiError } from '../../../core/http/apiError';

interface UnopenedProps {
  /** Left out while the document is loading. */
  error?: unknown;
  onRetry: () => unknown;
  onLeave: () => void;
}

function Failure({ error, onRetry, onLeave }: UnopenedProps): ReactNode {
  const { t } = useTranslation(['signing', 'common']);
  const { code, message } = toApiError(error);
  const deadLink = deadLinkCodeSchema.safeParse(code).data;

  return deadLink || code === 'wrong_status' ? (
    <EmptyState
      icon='file-cancel-outline'
      tone='danger'
      title={message}
      body={t(`dead.${deadLink ?? 'wrong_status'}`)}
      action={{ label: t('common:done'), onPress: onLeave }}
    />
  ) : (
    <ErrorState error={error} onRetry={onRetry} />
  );
}

/** Stands where the document would be, while it loads or if it cannot open. */
export function Unopened(props: UnopenedProps): ReactNode {
  const { t } = useTranslation('signing');

  return (
    <Screen>
      <Header title={t('title')} leading='close' onBack={props.onLeave} />
      <ScrollBody>
        {props.error ? (
          <Failure {...props} />
        ) : (
          <Skeleton className='gap-8 rounded-sm bg-surface px-8 py-12'>
            <Bone className='h-5 w-3/5' />
            {[1, 2, 3, 4].map(paragraph => (
              <View key={paragraph} className='gap-2.5'>
                <Bone className='h-2' />
                <Bone className='h-2' />
                <Bone className='h-2 w-2/3' />
              </View>
            ))}
          </Skeleton>
        )}
      </ScrollBody>
    </Screen>
  );
}
