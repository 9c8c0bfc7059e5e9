import type { Usage } from '@paraph/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';

export function UsageCard({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation('dashboard');
  const { sentCount, limit, year } = usage;
  const isFree = limit !== null;
  const isUsedUp = isFree && sentCount >= limit;

  return (
    <Card className='gap-3'>
      <View className='flex-row flex-wrap items-center justify-between gap-x-3'>
        <Text size={14} weight='bold'>
          {isFree
            ? t('usage.limited', { sentCount, limit })
            : t('usage.unlimited', { sentCount })}
        </Text>
        <Text size={12} colour='muted'>
          {t(isFree ? 'usage.freePlan' : 'usage.paidPlan')}
        </Text>
      </View>
      {isFree && (
        <ProgressBar
          label={t('usage.label')}
          fraction={Math.min(1, sentCount / limit)}
          colour={isUsedUp ? 'danger' : 'accent'}
        />
      )}
      {isUsedUp && (
        <Text size={12} colour='danger'>
          {t('usage.usedUp', { nextYear: year + 1 })}
        </Text>
      )}
    </Card>
  );
}
