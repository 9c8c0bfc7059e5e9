import { mdiCheckDecagramOutline, mdiCheck, mdiTrayArrowDown } from '@mdi/js';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardPage } from '../../components/CardPage';
import type { SigningLink } from '../link/SigningLink';
import { useDownload } from '../link/useDownload';
import { RequestRow } from '../request/RequestRow';

const WHAT_HAPPENS_NEXT = {
  waiting_for_others:
    'Others still have to finish. Once they have, we will email you a link to the sealed copy. You can close this page.',
  finalising:
    'Everyone has finished, and the document is being sealed. We will also email you a link to it.',
  completed:
    'Everyone has finished, and the document is sealed. Keep a copy for your records.',
};

interface DoneScreenProps {
  link: SigningLink;
  stage: keyof typeof WHAT_HAPPENS_NEXT;
}

export function DoneScreen({ link, stage }: DoneScreenProps): ReactElement {
  const { invitation, session, answer } = link.state;
  const file = useDownload(link, 'file');
  const audit = useDownload(link, 'audit');

  const deed = invitation.role === 'reviewer' ? 'approved' : 'signed';
  const isSealed = stage === 'completed';
  const mayDownload = session !== null || invitation.authType === 'none';

  return (
    <CardPage
      emblem={{
        icon: isSealed ? mdiCheckDecagramOutline : mdiCheck,
        tone: 'success',
      }}
      title={answer ? `You have ${deed}` : `You have already ${deed}`}
      lead={WHAT_HAPPENS_NEXT[stage]}>
      <RequestRow invitation={invitation} />
      <Banner message={file.error ?? audit.error} />
      {stage === 'finalising' && (
        <Button variant='secondary' busy aria-disabled>
          Finalising
        </Button>
      )}
      {stage === 'waiting_for_others' && mayDownload && (
        <Button
          variant='secondary'
          icon={mdiTrayArrowDown}
          busy={file.busy}
          onClick={() => file.run()}>
          Download document
        </Button>
      )}
      {isSealed && (
        <>
          <div className='stack'>
            <Button
              icon={mdiTrayArrowDown}
              busy={file.busy}
              onClick={() => file.run()}>
              Download sealed copy
            </Button>
            <Button
              variant='secondary'
              busy={audit.busy}
              onClick={() => audit.run()}>
              Download audit trail
            </Button>
          </div>
          <p className='muted'>
            Anyone who has the file can{' '}
            <a className='link' href='/verify'>
              check that it is unchanged
            </a>
            .
          </p>
        </>
      )}
    </CardPage>
  );
}
