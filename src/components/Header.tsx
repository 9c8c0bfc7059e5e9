import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Mark } from './Mark';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has no way back, and gets a larger title. */
  leading?: 'back' | 'close' | 'mark' | 'none';
  onBack?: () => void;
  /** Controls at the right edge. */
  children?: ReactNode;
  /** Controls under the title, such as a search field. */
  below?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading = 'back',
  onBack,
  children,
  below,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const canLeave = leading === 'back' || leading === 'close';

  return (
    <View
      className='border-b border-subtle bg-surface'
      style={{ paddingTop: top }}>
      <View className='min-h-14 flex-row items-center px-1.5 py-1.5'>
        {leading === 'mark' && (
          <View className='ml-2.5 rounded-sm bg-accent p-0.5'>
            <Mark size={28} colour='on-accent' />
          </View>
        )}
        {canLeave && (
          <IconButton
            icon={leading === 'back' ? 'arrow-left' : 'close'}
            label={t(leading)}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <View className={clsx('flex-1 pr-2', !canLeave && 'pl-2.5')}>
          <Text
            role='heading'
            size={canLeave ? 18 : 20}
            weight='bold'
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              size={12}
              colour='muted'
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
      {below}
    </View>
  );
}
