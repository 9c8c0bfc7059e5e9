import type { PageSize } from '@paraph/domain/schemas/files';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagePicture } from '../../../components/pages/PagePicture';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { LocalRecipient } from '../../../reducers/drafts/types';
import { OwnerTag } from './OwnerTag';

export const THUMBNAIL_SIZE = { width: 56, height: 72 };
const PICTURE_ROOM = { width: 46, height: 48 };
const MAX_TAGS = 4;

interface ThumbnailProps {
  basePath: string;
  page: number;
  points: PageSize;
  /** Those who have a field on this page. */
  owners: LocalRecipient[];
  isCurrent: boolean;
  onPress: () => void;
}

export function Thumbnail({
  owners,
  isCurrent,
  onPress,
  ...picture
}: ThumbnailProps): ReactNode {
  const { t } = useTranslation('editor');
  const { page } = picture;
  const names = owners.map(({ name }) => name).join(', ');

  return (
    <Touchable
      aria-label={
        names
          ? t('thumbnail.withFields', { page, names })
          : t('thumbnail.empty', { page })
      }
      aria-selected={isCurrent}
      onPress={onPress}>
      <View
        style={THUMBNAIL_SIZE}
        className={clsx(
          'items-center justify-end gap-0.5 rounded-sm pb-0.5',
          isCurrent && 'bg-accent',
        )}>
        <PagePicture {...picture} room={PICTURE_ROOM}>
          <View className='absolute -right-1 bottom-0.5 gap-px'>
            {owners.slice(0, MAX_TAGS).map(owner => (
              <OwnerTag key={owner.id} owner={owner} fontSize={8} />
            ))}
          </View>
        </PagePicture>
        <Text
          size={12}
          weight='semibold'
          colour={isCurrent ? 'on-accent' : 'muted'}
          allowFontScaling={false}>
          {page}
        </Text>
      </View>
    </Touchable>
  );
}
