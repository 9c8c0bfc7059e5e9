import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

/** Shows the start of the message, so that a long one leaves room for the page. */
export function SenderMessage({
  document: { sender, message },
}: {
  document: DocumentDetail;
}): ReactNode {
  const { t } = useTranslation('signing');
  const [isOpen, setOpen] = useState(false);
  const title = t('message', { sender: sender.name });

  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        className='flex-row items-center gap-3 border-b border-subtle bg-surface px-4 py-2'>
        <Icon name='message-text-outline' size={20} colour='muted' />
        <View className='flex-1'>
          <Text size={12} weight='bold' colour='muted' numberOfLines={1}>
            {title}
          </Text>
          <Text size={14} numberOfLines={2}>
            {message}
          </Text>
        </View>
        <Icon name='chevron-right' size={20} colour='muted' />
      </Touchable>
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <Text>{message}</Text>
      </Sheet>
    </>
  );
}
