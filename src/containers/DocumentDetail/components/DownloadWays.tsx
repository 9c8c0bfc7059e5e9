import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

interface DownloadWaysProps {
  /** Says what is in the PDF. */
  note: string;
  onChoose: (way: 'save' | 'share') => void;
}

export function DownloadWays({ note, onChoose }: DownloadWaysProps): ReactNode {
  const { t } = useTranslation('documentDetail');
  return (
    <>
      <Text size={14} colour='muted' className='mb-2 px-4'>
        {note}
      </Text>
      <Row
        icon='folder-download-outline'
        title={t('download.save')}
        onPress={() => onChoose('save')}
      />
      <Row
        icon='share-variant-outline'
        title={t('download.share')}
        onPress={() => onChoose('share')}
      />
    </>
  );
}
