import type { DocumentFilter } from '@paraph/domain/schemas/lists';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/Caption';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { TabProps } from '../../routes/types';
import { FilterSheet } from './components/FilterSheet';
import { ListControls } from './components/ListControls';
import { NoDocuments } from './components/NoDocuments';
import { SortSheet } from './components/SortSheet';
import { isNarrowed, withoutNarrowings } from './filterWording';
import { useDocumentList } from './hooks/useDocumentList';
import { useFilter } from './hooks/useFilter';

export function DocumentsScreen({
  navigation,
  route,
}: TabProps<'Documents'>): ReactNode {
  const { t } = useTranslation('documents');
  const { filter, setFilter, canSeeTeam } = useFilter(route.params);
  const list = useDocumentList(filter);
  const [sheet, setSheet] = useState<'filter' | 'sort' | null>(null);

  const closeSheet = (): void => setSheet(null);
  const apply = (next: DocumentFilter): void => {
    setFilter(next);
    closeSheet();
  };
  const startDocument = (): void =>
    navigation.navigate('NewDocument', { purpose: 'document' });

  return (
    <Screen>
      <Header
        leading='none'
        title={t('title')}
        below={
          <ListControls
            filter={filter}
            canSeeTeam={canSeeTeam}
            onChange={setFilter}
          />
        }>
        <IconButton
          icon='swap-vertical'
          label={t('sort.title')}
          onPress={() => setSheet('sort')}
        />
        <IconButton
          icon='tune-variant'
          label={t('filter.title')}
          onPress={() => setSheet('filter')}
        />
      </Header>
      <OfflineBanner />
      <PagedList
        // Another filter is another list, which starts at its top.
        key={list.key}
        pages={list.pages}
        items={list.rows}
        renderItem={document => (
          <DocumentCard document={document} sort={filter.sort} />
        )}
        header={
          list.isFromPhone && (
            <Caption className='px-1'>{t('search.fromPhone')}</Caption>
          )
        }
        empty={
          <NoDocuments
            reason={isNarrowed(filter) ? 'narrowed' : filter.scope}
            onClear={() => setFilter(withoutNarrowings(filter))}
            onStart={startDocument}
          />
        }
        className='gap-3 px-4 pb-20 pt-4'
      />
      {list.rows?.length !== 0 && (
        <FloatingButton label={t('newDocument')} onPress={startDocument} />
      )}
      <FilterSheet
        visible={sheet === 'filter'}
        filter={filter}
        onApply={apply}
        onClose={closeSheet}
      />
      <SortSheet
        visible={sheet === 'sort'}
        filter={filter}
        onApply={apply}
        onClose={closeSheet}
      />
    </Screen>
  );
}
