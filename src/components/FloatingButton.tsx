import type { ReactNode } from 'react';

import { FLOATING_SHADOW } from '../styles/shadow';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The "+" of a tab. The list under it needs `pb-24` to scroll clear. */
export function FloatingButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={FLOATING_SHADOW}
      className='absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-accent'>
      <Icon name='plus' size={28} colour='on-accent' />
    </Touchable>
  );
}
