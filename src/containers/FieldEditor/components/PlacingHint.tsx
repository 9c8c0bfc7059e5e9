import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Placing } from '../hooks/usePlacing';
import { Notice } from './Notice';

export function PlacingHint({ placing }: { placing: Placing }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { armed, signer, arm } = placing;
  if (!armed) {
    return null;
  }

  const { tool, reason } = armed;
  const subject =
    tool === 'senderText'
      ? t('palette.senderText')
      : t('palette.forSigner', {
          tool: t(`tools.${tool}`),
          name: signer?.name,
        });

  return (
    <Notice closeLabel={t('common:cancel')} onClose={() => arm(null)}>
      <Icon
        name={reason ? 'alert-outline' : 'gesture-tap'}
        colour={reason ? 'warning' : 'ink'}
      />
      <View accessible role='alert' className='flex-1 pl-2.5'>
        <Text
          size={14}
          weight='bold'
          colour={reason ? 'warning' : 'ink'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}>
          {reason ?? subject}
        </Text>
        <Text size={12} colour='muted' maxFontSizeMultiplier={1.4}>
          {t('palette.tapThePage')}
        </Text>
      </View>
    </Notice>
  );
}
