import { clsx } from 'clsx';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { KeyboardScrollView } from '../styles/styled';
import { FooterContext } from './footerContext';
import { HomeBarSpace } from './HomeBarSpace';

const ROOM_FOR_ERROR_LINE = 40;

interface FormBodyProps {
  /** Replaces the gutters and the gap between fields. */
  className?: string;
  children: ReactNode;
}

/** Scrolls the focused field clear of the keyboard and the footer on it. */
export function FormBody({
  className = 'gap-3 p-4',
  children,
}: FormBodyProps): ReactNode {
  const footer = useContext(FooterContext);
  return (
    <KeyboardScrollView
      bottomOffset={footer.height + ROOM_FOR_ERROR_LINE}
      keyboardShouldPersistTaps='handled'
      className='flex-1'
      contentContainerClassName='grow'>
      <View className={clsx('grow', className)}>{children}</View>
      <HomeBarSpace />
    </KeyboardScrollView>
  );
}
