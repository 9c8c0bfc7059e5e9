import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface LabelledProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
}

/** The line under the control is reserved, so an error moves nothing. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <Text aria-hidden size={12} weight='bold' className='mb-1.5'>
        {label}
      </Text>
      {children}
      <View aria-live='polite' className='mt-1 min-h-4'>
        {!!error && (
          <Text role='alert' size={12} weight='semibold' colour='danger'>
            {error}
          </Text>
        )}
        {!error && !!hint && (
          <Text size={12} colour='muted'>
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}
