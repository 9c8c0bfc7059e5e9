import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmEmailBanner } from '../../components/ConfirmEmailBanner';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { NO_FILTER } from '../../hooks/useDocumentPages';
import type { TabProps } from '../../routes/types';
import { CountTiles } from './components/CountTiles';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { FirstDocumentCard } from './components/FirstDocumentCard';
import { NextForMeCard } from './components/NextForMeCard';
import { PinnedFilters } from './components/PinnedFilters';
import { SectionTitle } from './components/SectionTitle';
import { UsageCard } from './components/UsageCard';
import { useDashboard } from './hooks/useDashboard';

export function DashboardScreen({
  navigation,
}: TabProps<'Dashboard'>): ReactNode {
  const { t } = useTranslation('dashboard');
  const dashboard = useDashboard();

  const startDocument = (): void =>
    navigation.navigate('NewDocument', { purpose: 'document' });
  const openList = (filter: DocumentFilter): void =>
    navigation.navigate('Documents', { filter });

  return (
    <Screen>
      <Header leading='mark' title={t('title')} />
      <OfflineBanner />
      <Loaded query={dashboard} skeleton={<DashboardSkeleton />}>
        {({
          counts,
          hasDocuments,
          nextForMe,
          pinnedFilters,
          usage,
          recent,
        }) => (
          <ScrollBody
            onRefresh={dashboard.refetch}
            className='gap-3 px-4 pb-24 pt-4'>
            <ConfirmEmailBanner why={t('confirmEmail')} />
            {!hasDocuments && <FirstDocumentCard onStart={startDocument} />}
            {nextForMe && <NextForMeCard document={nextForMe} />}
            <CountTiles
              counts={counts}
              onOpen={group => openList({ ...NO_FILTER, group })}
            />
            {pinnedFilters.length > 0 && (
              <PinnedFilters pins={pinnedFilters} onOpen={openList} />
            )}
            <UsageCard usage={usage} />
            {recent.length > 0 && (
              <SectionTitle
                title={t('recent.title')}
                action={{
                  label: t('recent.seeAll'),
                  onPress: () => openList(NO_FILTER),
                }}
              />
            )}
            {recent.map(document => (
              <DocumentCard key={document.id} document={document} />
            ))}
          </ScrollBody>
        )}
      </Loaded>
      <FloatingButton label={t('newDocument')} onPress={startDocument} />
    </Screen>
  );
}
