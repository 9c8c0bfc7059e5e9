import { mdiCellphone } from '@mdi/js';
import type { ReactElement } from 'react';

import '../components/Button.css';
import { CardPage } from '../components/CardPage';

interface Landing {
  title: string;
  /** The way in for someone who reads their mail on another device. */
  otherwise: string;
}

const USE_THE_CODE = 'type the 6-digit code from the same email';

const LANDINGS: Partial<Record<string, Landing>> = {
  'sign-in': { title: 'Sign in to Paraph', otherwise: USE_THE_CODE },
  'confirm-email': { title: 'Confirm your email', otherwise: USE_THE_CODE },
  'reset-password': { title: 'Reset your password', otherwise: USE_THE_CODE },
  team: { title: 'See your team', otherwise: 'go to Settings, then Team' },
};

const DOCUMENT: Landing = {
  title: 'See your document',
  otherwise: 'look under Documents',
};

/** Only the app spends a link, because mail scanners open them all. */
export function OpenAppPage({ path }: { path: string }): ReactElement {
  const [, , purpose = ''] = path.split('/');
  const { title, otherwise } = LANDINGS[purpose] ?? DOCUMENT;

  return (
    <CardPage
      emblem={{ icon: mdiCellphone, tone: 'warning' }}
      title={title}
      lead='This link continues in the Paraph app.'>
      <a className='button button-primary' href={`paraph:/${path}`}>
        Open the app
      </a>
      <p className='muted'>
        Is the app on another device? Open it there and {otherwise}.
      </p>
    </CardPage>
  );
}
