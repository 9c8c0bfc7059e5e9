import type { ReactNode } from 'react';

import type { ScreenProps } from '../../routes/types';
import { SigningFlow } from './components/SigningFlow';

export function SigningScreen({
  route,
  navigation,
}: ScreenProps<'Signing'>): ReactNode {
  return (
    <SigningFlow
      access={route.params}
      signer='account'
      onLeave={() => navigation.goBack()}
    />
  );
}
