import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';

interface SectionTitleProps {
  title: string;
  action: Action;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <View className='-mb-3 -mr-3 -mt-1 flex-row items-center pl-1'>
      <Caption className='flex-1'>{title}</Caption>
      <Button variant='plain' compact {...action} />
    </View>
  );
}
