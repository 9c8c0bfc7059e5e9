import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';

interface RowGroupProps {
  caption?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ caption, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View className='gap-2'>
      {!!caption && <Caption className='mt-2 px-1'>{caption}</Caption>}
      <View className='overflow-hidden rounded-lg bg-surface'>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className='mx-4 h-px bg-subtle' />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
