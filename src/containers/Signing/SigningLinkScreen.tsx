import type { ReactNode } from 'react';

import { useAppSelector } from '../../reducers/hooks';
import { selectUserId } from '../../reducers/sessionSlice';
import type { ScreenProps } from '../../routes/types';
import { SigningFlow } from './components/SigningFlow';

/** A link needs no account, so this screen outlasts a sign-in's start or end. */
export function SigningLinkScreen({
  route,
  navigation,
}: ScreenProps<'SigningLink'>): ReactNode {
  const isSignedIn = useAppSelector(selectUserId) !== null;

  function leave(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace(isSignedIn ? 'Tabs' : 'SignIn');
    }
  }

  return <SigningFlow access={route.params} signer='link' onLeave={leave} />;
}
