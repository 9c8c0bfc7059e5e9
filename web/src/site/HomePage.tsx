import { mdiCellphone, mdiEmailOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import '../components/Button.css';
import { CardPage } from '../components/CardPage';
import { IconRow } from '../components/IconRow';

export function HomePage(): ReactElement {
  return (
    <CardPage
      title='Signed, sealed, and easy to check'
      lead='Paraph collects electronic signatures and gives everyone a tamper-evident PDF.'>
      <div className='stack'>
        <IconRow icon={mdiEmailOutline} title='Asked to sign?'>
          Open the link in your email. You need no account and no app.
        </IconRow>
        <IconRow icon={mdiCellphone} title='Have something to send?'>
          Prepare, send and track it in the Paraph app on your phone.
        </IconRow>
      </div>
      <a className='button button-primary' href='/verify'>
        Verify a document
      </a>
    </CardPage>
  );
}
