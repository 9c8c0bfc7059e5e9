import { type ReactNode, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../reducers/hooks';
import { selectGuest } from '../../reducers/sessionSlice';
import { rememberGuest } from '../../reducers/sessionThunks';
import { HandBack } from './components/HandBack';
import { SigningFlow } from './components/SigningFlow';

export function HostingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const guest = useAppSelector(selectGuest);

  // Android's back button would drop the guest onto the host's home screen.
  useEffect(() => {
    const backButton = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => backButton.remove();
  }, []);

  if (!guest) {
    return null;
  }
  return guest.done ? (
    <HandBack />
  ) : (
    <SigningFlow
      access={guest}
      signer='guest'
      onLeave={() => void dispatch(rememberGuest({ ...guest, done: true }))}
    />
  );
}
