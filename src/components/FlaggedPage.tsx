import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

/** The room above the signature line. */
export const SIGNATURE_ROOM = { width: 120, height: 48 };

interface FlaggedPageProps {
  /** What the yellow flag shows. The arrow says "sign here". */
  flag?: IconName;
  /** What is written on the line. */
  children?: ReactNode;
}

/** A drawing of a page's signature line, with a flag stuck beside it. */
export function FlaggedPage({
  flag = 'arrow-left',
  children,
}: FlaggedPageProps): ReactNode {
  return (
    <View aria-hidden className='items-center rounded-lg bg-warning-tint py-4'>
      <View className='w-48 gap-1.5 rounded-sm bg-paper p-4'>
        <View className='h-1 rounded-full bg-pen opacity-10' />
        <View className='h-1 w-2/3 rounded-full bg-pen opacity-10' />
        <View className='items-center justify-end' style={SIGNATURE_ROOM}>
          {children}
          <View className='absolute inset-x-0 bottom-0 h-px bg-pen opacity-30' />
        </View>
        <View className='absolute -right-5 bottom-5 h-8 w-16 justify-center rounded-l-full bg-accent pl-2.5'>
          <Icon name={flag} size={20} colour='on-accent' />
        </View>
      </View>
    </View>
  );
}
