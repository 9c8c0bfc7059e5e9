import type { AppNotification } from '@paraph/domain/schemas/notifications';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useMarkReadMutation } from '../../../reducers/notificationsApi';
import { formatAgo } from '../../../utils/dates';

interface NotificationCardProps {
  notification: AppNotification;
}

export const NotificationCard = memo(function NotificationCard({
  notification: { id, documentId, text, read, at },
}: NotificationCardProps): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const when = formatAgo(at, useNow());
  const [markRead] = useMarkReadMutation();

  const open = (): void => {
    if (!read && isOnline) {
      void markRead(id);
    }
    navigation.navigate('DocumentDetail', { documentId });
  };

  return (
    <View className='flex-row items-center rounded-lg bg-surface'>
      <Touchable
        aria-label={text}
        accessibilityHint={read ? when : t('unread', { when })}
        onPress={open}
        className='flex-1 flex-row gap-3 p-4'>
        <View
          className={clsx(
            'mt-1.5 h-2.5 w-2.5 rounded-full',
            read ? 'bg-line' : 'bg-accent',
          )}
        />
        <View className='flex-1 justify-center gap-0.5'>
          <Text size={14} weight={read ? 'medium' : 'bold'} numberOfLines={5}>
            {text}
          </Text>
          <Text size={12} colour='muted'>
            {when}
          </Text>
        </View>
      </Touchable>
      {!read && (
        <IconButton
          icon='check'
          colour='muted'
          label={t('markRead')}
          disabled={!isOnline}
          onPress={() => void markRead(id).unwrap().catch(showErrorToast)}
          className='-ml-3 mr-1'
        />
      )}
    </View>
  );
});
