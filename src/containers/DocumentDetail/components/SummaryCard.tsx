import {
  isAllowed,
  needsSigningSession,
} from '@paraph/domain/rules/allowedActions';
import { phaseOf } from '@paraph/domain/rules/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  STANDING_LOOKS,
  standingOf,
} from '../../../components/documents/standing';
import { titleOf } from '../../../components/documents/wording';
import { SyncBadge } from '../../../components/drafts/SyncBadge';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { describeProgress } from '../describeProgress';
import type { SectionProps } from '../types';
import { FirstPage } from './FirstPage';
import { SigningProgress } from './SigningProgress';

export function SummaryCard({ document, now }: SectionProps): ReactNode {
  const { t } = useTranslation('documents');
  const standing = standingOf(document, now);
  const [firstPage] = document.pages;
  const canSeePages =
    isAllowed('read', document, now) &&
    !needsSigningSession('read', document, now);

  return (
    <View className='overflow-hidden rounded-xl bg-surface'>
      {firstPage && canSeePages && (
        <FirstPage document={document} points={firstPage} />
      )}
      <View className='gap-1.5 px-5 pb-5 pt-4'>
        <View className='flex-row flex-wrap gap-2'>
          <Pill
            label={t(`standing.${standing}`)}
            tone={STANDING_LOOKS[standing].tone}
          />
          {standing === 'draft' && <SyncBadge draftId={document.id} />}
        </View>
        <Text role='heading' size={20} weight='bold'>
          {titleOf(document)}
        </Text>
        <Text size={14} colour='muted' accessibilityLiveRegion='polite'>
          {describeProgress(document, now)}
        </Text>
        {phaseOf(document, now) === 'in_progress' && (
          <SigningProgress document={document} />
        )}
      </View>
    </View>
  );
}
