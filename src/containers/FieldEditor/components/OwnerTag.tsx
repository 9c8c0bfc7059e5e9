import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { LocalRecipient } from '../../../reducers/drafts/types';
import { useColours } from '../../../styles/theme';
import { monogramOf } from '../../../utils/monogram';
import { colourOf } from '../tools';

interface OwnerTagProps {
  owner: LocalRecipient;
  fontSize: number;
  isSolid?: boolean;
}

/** A recipient's initials, so that colour is never the only sign of whose. */
export function OwnerTag({
  owner,
  fontSize,
  isSolid = true,
}: OwnerTagProps): ReactNode {
  const { paper } = useColours();
  const colour = colourOf(owner);

  return (
    <View
      className='justify-center self-stretch'
      style={
        isSolid && { backgroundColor: colour, paddingHorizontal: fontSize / 4 }
      }>
      <Text
        allowFontScaling={false}
        className='font-bold'
        style={{
          color: isSolid ? paper : colour,
          fontSize,
          includeFontPadding: false,
        }}>
        {monogramOf(owner.name)}
      </Text>
    </View>
  );
}
