import { disclosureSections } from '@paraph/domain/rules/disclosureSections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosureQuery } from '../reducers/signingApi';
import { ErrorState } from './ErrorState';
import { Bone, Skeleton } from './Skeleton';
import { Text } from './Text';

/** The server's current disclosure, which is what a signer agrees to. */
export function DisclosureText(): ReactNode {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useDisclosureQuery();

  if (!data) {
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton className='gap-3'>
        <Bone className='h-4 w-1/2' />
        <Bone className='h-3' />
        <Bone className='h-3' />
        <Bone className='h-3 w-2/3' />
      </Skeleton>
    );
  }
  return (
    <View className='gap-5'>
      {disclosureSections(data.text).map(({ heading, body }) => (
        <View key={heading} className='gap-1'>
          <Text role='heading' weight='bold'>
            {heading}
          </Text>
          <Text selectable size={14} colour='muted'>
            {body}
          </Text>
        </View>
      ))}
      <Text size={12} colour='muted'>
        {t('version', { version: data.version })}
      </Text>
    </View>
  );
}
