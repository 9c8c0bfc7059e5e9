import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { pageImageUrl } from '../../../components/pages/pageSource';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCachedFile } from '../../../hooks/useCachedFile';

const WIDTH = 240;
const PIXELS = 800;

interface FirstPageProps {
  document: DocumentDetail;
  points: PageSize;
}

/** The top of the first page, as if it stuck out of a folder. */
export function FirstPage({
  document: { id, fileId, pageCount },
  points,
}: FirstPageProps): ReactNode {
  const { t } = useTranslation(['documentDetail', 'drafts']);
  const navigation = useNavigation();
  // A draft can change its file, and a cached address must not change its bytes.
  const { uri } = useCachedFile(
    pageImageUrl(fileId ? `/files/${fileId}` : `/documents/${id}`, 1, PIXELS),
  );
  const size = { width: WIDTH, height: (WIDTH * points.height) / points.width };

  return (
    <Touchable
      aria-label={t('firstPage')}
      onPress={() => navigation.navigate('DocumentReader', { documentId: id })}
      className='h-28 items-center overflow-hidden bg-line pt-4'>
      <View className='overflow-hidden rounded-sm bg-paper' style={size}>
        {!!uri && <Image source={{ uri }} style={size} />}
      </View>
      <View className='absolute inset-x-0 bottom-0 h-px bg-line' />
      <View className='absolute bottom-2.5 right-2.5 flex-row items-center gap-1 rounded-full bg-pen px-2.5 py-1'>
        <Icon name='book-open-outline' size={14} colour='paper' />
        <Text size={12} weight='bold' colour='paper'>
          {t('drafts:pages', { count: pageCount })}
        </Text>
      </View>
    </Touchable>
  );
}
