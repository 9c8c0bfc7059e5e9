import type { ReactElement, ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { CardPage } from '../../components/CardPage';
import type { SigningLink } from '../link/SigningLink';
import { RequestRow } from '../request/RequestRow';

const LAPSED = 'You were away for a while, so the code is needed again.';

interface GatePageProps {
  link: SigningLink;
  title: string;
  lead: ReactNode;
  children: ReactNode;
}

/** What every screen that asks for a code has around its form. */
export function GatePage({
  link,
  children,
  ...card
}: GatePageProps): ReactElement {
  const { invitation, sessionLapsed, entries } = link.state;

  return (
    <CardPage {...card}>
      <RequestRow invitation={invitation} />
      {sessionLapsed && (
        <Banner
          tone='info'
          message={entries ? `${LAPSED} What you filled in is kept.` : LAPSED}
        />
      )}
      {invitation.stage === 'completed' && (
        <Banner
          tone='info'
          message='Everyone has finished. The code opens your sealed copy.'
        />
      )}
      {children}
    </CardPage>
  );
}
