import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

/** Why a form was refused. It shows nothing while there is no message. */
export function FormError({ message }: { message?: string | null }): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? <Banner tone='danger' title={message} /> : null;
}
