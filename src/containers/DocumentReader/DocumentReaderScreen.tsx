import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Bone, Skeleton } from '../../components/Skeleton';
import { useDocumentQuery } from '../../reducers/documentsApi';
import type { ScreenProps } from '../../routes/types';
import { DocumentPages } from './components/DocumentPages';

export function DocumentReaderScreen({
  route,
}: ScreenProps<'DocumentReader'>): ReactNode {
  const { t } = useTranslation('pages');
  const query = useDocumentQuery(route.params.documentId);

  return (
    <Screen>
      <Header title={query.currentData?.title || t('reader.title')} />
      <OfflineBanner />
      <Loaded
        query={query}
        skeleton={
          <Skeleton>
            <Bone className='h-96' />
          </Skeleton>
        }>
        {document =>
          document.pages.length > 0 ? (
            <DocumentPages document={document} />
          ) : (
            <EmptyState
              icon='file-outline'
              title={t('reader.noPages')}
              body={t('reader.noPagesBody')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
