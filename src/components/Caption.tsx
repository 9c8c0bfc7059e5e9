import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Text } from './Text';

interface CaptionProps {
  children: string;
  className?: string;
}

/** The small capitals over a group or a headline. */
export function Caption({ children, className }: CaptionProps): ReactNode {
  return (
    <Text
      role='heading'
      size={12}
      weight='bold'
      colour='muted'
      className={clsx('uppercase tracking-wide', className)}>
      {children}
    </Text>
  );
}
