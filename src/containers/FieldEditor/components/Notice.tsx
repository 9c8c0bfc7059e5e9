import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { FLOATING_SHADOW } from '../../../styles/shadow';

interface NoticeProps {
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Floats at the foot of the pages, so they do not jump when it comes or goes. */
export function Notice({
  closeLabel,
  onClose,
  children,
}: NoticeProps): ReactNode {
  return (
    <View
      pointerEvents='box-none'
      className='absolute inset-x-2 bottom-2 items-center'>
      <View
        style={FLOATING_SHADOW}
        className='w-full max-w-md flex-row items-center rounded-lg border border-line bg-surface py-2 pl-3'>
        {children}
        <IconButton
          icon='close'
          colour='muted'
          label={closeLabel}
          onPress={onClose}
        />
      </View>
    </View>
  );
}
