import { type ReactElement, useSyncExternalStore } from 'react';

import type { SigningLink } from './link/SigningLink';
import { useWatchLink } from './link/useWatchLink';
import { AccessCodeScreen } from './screens/AccessCodeScreen';
import { DeadLinkScreen } from './screens/DeadLinkScreen';
import { DeclinedScreen } from './screens/DeclinedScreen';
import { DocumentScreen } from './screens/DocumentScreen';
import { DoneScreen } from './screens/DoneScreen';
import { OneTimeCodeScreen } from './screens/OneTimeCodeScreen';
import { OpeningScreen } from './screens/OpeningScreen';

/** Chooses the screen that fits where the link stands. */
export function SigningPage({ link }: { link: SigningLink }): ReactElement {
  const { invitation, document, session, deadLink, answer } =
    useSyncExternalStore(link.subscribe, () => link.state);
  const { stage, authType, sender } = invitation;
  useWatchLink(link, deadLink || answer === 'declined' ? null : stage);

  if (answer === 'declined') {
    return <DeclinedScreen invitation={invitation} />;
  }
  if (deadLink) {
    return <DeadLinkScreen reason={deadLink} sender={sender} />;
  }

  const hasSomethingToOpen = stage === 'to_do' || stage === 'completed';
  if (hasSomethingToOpen && authType !== 'none' && !session) {
    return authType === 'access_code' ? (
      <AccessCodeScreen link={link} />
    ) : (
      <OneTimeCodeScreen link={link} />
    );
  }
  if (stage !== 'to_do') {
    return <DoneScreen link={link} stage={stage} />;
  }
  return document ? (
    <DocumentScreen link={link} document={document} />
  ) : (
    <OpeningScreen link={link} />
  );
}
