import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} className={clsx('rounded-lg bg-surface p-4', className)} />
  );
}
