import { mdiCloudOffOutline } from '@mdi/js';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '../../components/Button';
import { CardPage } from '../../components/CardPage';
import { useAction } from '../../hooks/useAction';
import type { SigningLink } from '../link/SigningLink';
import '../reader/Reader.css';
import { RequestHeader } from '../request/RequestHeader';
import './signingLayout.css';

const LETTER_PROPORTIONS = 8.5 / 11;

/** Fetches a document that a code was guarding. */
export function OpeningScreen({ link }: { link: SigningLink }): ReactElement {
  const load = useAction(() => link.loadDocument());
  const start = useEffectEvent(load.run);
  useEffect(() => start(), []);

  if (load.error) {
    return (
      <CardPage
        emblem={{ icon: mdiCloudOffOutline, tone: 'warning' }}
        title='The document did not load'
        lead={load.error}>
        <Button onClick={() => load.run()}>Try again</Button>
      </CardPage>
    );
  }

  return (
    <div className='signing'>
      <RequestHeader invitation={link.state.invitation} />
      <div className='signing-details' />
      <main className='reader' aria-label='Opening the document' aria-busy>
        <div className='reader-scroller'>
          <div className='reader-column'>
            <div
              className='page-paper'
              style={{ aspectRatio: LETTER_PROPORTIONS }}>
              <div className='page-skeleton' />
            </div>
          </div>
        </div>
      </main>
    </div>
  );
}
