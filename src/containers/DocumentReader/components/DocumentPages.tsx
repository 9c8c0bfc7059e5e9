import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilledFields } from '../../../components/pages/FilledFields';
import { PageReader } from '../../../components/pages/PageReader';
import { pagePdfUrl } from '../../../components/pages/pageSource';
import { usePagePrefetch } from '../../../components/pages/usePagePrefetch';
import { usePageViewer } from '../../../components/pages/usePageViewer';

export function DocumentPages({
  document,
}: {
  document: DocumentDetail;
}): ReactNode {
  const { id, status, fileId, pages, fields } = document;
  const viewer = usePageViewer(pages, useSafeAreaInsets().bottom);
  // Pages are cached by address, and a draft's file can still be changed.
  const basePath = status === 'draft' ? `/files/${fileId}` : `/documents/${id}`;

  usePagePrefetch(pagePdfUrl, {
    basePath,
    pageCount: pages.length,
    from: viewer.inView.current,
  });

  return (
    <PageReader
      viewer={viewer}
      source={{ basePath }}
      renderOverlay={page => <FilledFields fields={fields} page={page} />}
    />
  );
}
