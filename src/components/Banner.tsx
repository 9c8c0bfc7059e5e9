import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Tone, TONES } from '../styles/tones';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title: string;
  body?: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  tone = 'info',
  icon = ICONS[tone],
  title,
  body,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { ground, colour } = TONES[tone];
  return (
    <View className={clsx('flex-row gap-2.5 rounded-lg px-4 py-3', ground)}>
      <View className='pt-px'>
        <Icon name={icon} size={18} colour={colour} />
      </View>
      <View className='flex-1'>
        <View accessible role='alert' className='gap-0.5'>
          <Text size={14} weight='semibold' colour={colour}>
            {title}
          </Text>
          {!!body && <Text size={14}>{body}</Text>}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            className='-mb-2.5 justify-center self-start'>
            <Text size={14} weight='bold' className='underline'>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon='close'
          label={t('dismiss')}
          colour={colour}
          onPress={onDismiss}
          className='-my-3 -mr-3 self-start'
        />
      )}
    </View>
  );
}
