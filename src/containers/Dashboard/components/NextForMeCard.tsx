import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { turnOf } from '../../../components/documents/standing';
import { counterpartsOf, titleOf } from '../../../components/documents/wording';
import { HeroCard } from '../../../components/HeroCard';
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
  const parties = counterpartsOf(document);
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
    <HeroCard
      eyebrow={t('next.eyebrow')}
      headline={titleOf(document)}
      body={
        expiresAt
          ? t('next.body', { parties, when: formatRelative(expiresAt) })
          : parties
      }>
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
