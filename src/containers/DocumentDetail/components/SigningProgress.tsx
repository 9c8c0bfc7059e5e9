import { hasFinished } from '@paraph/domain/rules/signingOrder';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../utils/dates';

/** How many have finished, and how long the others have. */
export function SigningProgress({
  document: { recipients, expiresAt },
}: {
  document: DocumentDetail;
}): ReactNode {
  const { t } = useTranslation('documentDetail');
  const done = recipients.filter(hasFinished).length;
  const total = recipients.length;
  const label = t('finished', { done, total });

  return (
    <View className='mt-2 gap-2'>
      <ProgressBar label={label} fraction={done / total} />
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <Text aria-hidden size={12} weight='bold'>
          {label}
        </Text>
        {!!expiresAt && (
          <Text size={12} colour='muted'>
            {t('expires', { date: formatDate(expiresAt) })}
          </Text>
        )}
      </View>
    </View>
  );
}
