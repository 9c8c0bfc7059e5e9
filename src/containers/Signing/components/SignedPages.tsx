import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '../../../components/Header';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { FilledFields } from '../../../components/pages/FilledFields';
import { PageReader } from '../../../components/pages/PageReader';
import { usePageViewer } from '../../../components/pages/usePageViewer';
import { Screen } from '../../../components/Screen';

interface SignedPagesProps {
  document: DocumentDetail;
  bearer: string;
  onBack: () => void;
}

export function SignedPages({
  document: { id, title, pages, fields },
  bearer,
  onBack,
}: SignedPagesProps): ReactNode {
  const viewer = usePageViewer(pages, useSafeAreaInsets().bottom);
  // Android's back button would leave the session, which may have cost a code.
  usePreventRemove(true, onBack);

  return (
    <Screen>
      <Header title={title} onBack={onBack} />
      <OfflineBanner />
      <PageReader
        viewer={viewer}
        source={{ basePath: `/documents/${id}`, bearer }}
        renderOverlay={page => <FilledFields fields={fields} page={page} />}
      />
    </Screen>
  );
}
