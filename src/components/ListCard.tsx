import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListCardProps {
  /** An `IconTile` or an `Avatar`. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Goes under the subtitle, such as a `Pill`. */
  children?: ReactNode;
  /** A control of its own at the right edge. */
  trailing?: ReactNode;
  /** Read out after the title. By default it is the subtitle. */
  hint?: string;
  onPress?: () => void;
}

export function ListCard({
  leading,
  title,
  subtitle,
  children,
  trailing,
  hint = subtitle,
  onPress,
}: ListCardProps): ReactNode {
  const layout = 'flex-1 flex-row items-center gap-3 p-4';
  const content = (
    <>
      <View className='self-start'>{leading}</View>
      <View className='flex-1'>
        <Text weight='bold' numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text size={14} colour='muted' numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {!!children && (
          <View className='mt-2 flex-row flex-wrap items-center gap-2'>
            {children}
          </View>
        )}
      </View>
    </>
  );

  return (
    <View className='flex-row items-center rounded-lg bg-surface'>
      {onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={hint}
          onPress={() => onPress()}
          className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {!!trailing && <View className='-ml-3 pr-2'>{trailing}</View>}
    </View>
  );
}
