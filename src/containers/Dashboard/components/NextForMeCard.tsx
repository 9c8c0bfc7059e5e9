import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { STANDING_LOOKS, turnOf } from '../../../components/documents/standing';
import { counterpartsOf, titleOf } from '../../../components/documents/wording';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { formatRelative } from '../../../utils/dates';

export function NextForMeCard({
  document,
}: {
  document: DocumentSummary;
}): ReactNode {
  const { t } = useTranslation(['dashboard', 'documents', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const turn = turnOf(document, useNow());
  if (!turn) {
    return null;
  }

  const { id: documentId, expiresAt } = document;
  const { recipientId } = document.viewer;

  const openDetail = (): void =>
    navigation.navigate('DocumentDetail', { documentId });
  const takeTurn = (): void => {
    // A host chooses the guest on the document's own screen.
    if (turn === 'host' || !recipientId) {
      openDetail();
    } else {
      navigation.navigate('Signing', { documentId, recipientId });
    }
  };

  return (
    <HeroCard eyebrow={t('next.eyebrow')} headline={titleOf(document)}>
      <View className='absolute right-0 top-3.5 h-7 w-14 justify-center rounded-l-full bg-accent pl-2.5'>
        <Icon name={STANDING_LOOKS[turn].icon} size={18} colour='on-accent' />
      </View>
      <View className='-mt-1 flex-row items-center gap-2.5'>
        <Avatar size='small' name={document.sender.name} />
        <View className='flex-1'>
          <Text size={14} weight='semibold' numberOfLines={2}>
            {counterpartsOf(document)}
          </Text>
          {!!expiresAt && (
            <Text size={12} colour='muted'>
              {t('documents:attention.expiring', {
                when: formatRelative(expiresAt),
              })}
            </Text>
          )}
        </View>
      </View>
      <View className='flex-row flex-wrap gap-2'>
        <Button
          label={t(`documents:turns.${turn}`)}
          disabled={!isOnline}
          onPress={takeTurn}
          className='grow-[3]'
        />
        <Button
          variant='secondary'
          label={t('next.details')}
          onPress={openDetail}
          className='grow'
        />
      </View>
      {!isOnline && (
        <Text size={12} colour='muted'>
          {t('common:offline.needsConnection')}
        </Text>
      )}
    </HeroCard>
  );
}
