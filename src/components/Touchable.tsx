import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a role, a thumb-sized target, a pressed state. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role='button'
      {...props}
      className={clsx('min-h-touch min-w-touch active:opacity-60', className)}
    />
  );
}
