import type { Signature } from '@paraph/domain/schemas/signatures';
import clsx from 'clsx';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { SignatureView } from '../pages/SignatureView';
import { Touchable } from '../Touchable';

const PREVIEW = { width: 170, height: 44 };

interface SignatureChoiceProps {
  label: string;
  signature: Signature;
  checked: boolean;
  onPress: () => void;
}

/** One of several signatures to choose from, on paper in both themes. */
export function SignatureChoice({
  label,
  signature,
  checked,
  onPress,
}: SignatureChoiceProps): ReactNode {
  return (
    <Touchable
      role='radio'
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-between rounded-md border-2 bg-paper px-3 py-1',
        checked ? 'border-accent' : 'border-line',
      )}>
      <SignatureView signature={signature} size={PREVIEW} />
      <Icon
        name={checked ? 'check-circle' : 'circle-outline'}
        size={22}
        colour='pen'
      />
    </Touchable>
  );
}
