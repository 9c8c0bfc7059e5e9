import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { Action } from '../../hooks/useAction';
import { useFocusIfLost } from '../../hooks/useFocusIfLost';
import './footer.css';

interface ReviewBarProps {
  approve: Action;
  onDecline: () => void;
}

export function ReviewBar({
  approve,
  onDecline,
}: ReviewBarProps): ReactElement {
  const promptRef = useFocusIfLost<HTMLParagraphElement>();
  // Approve appears where Agree was, so one tap too many must not be final.
  const [isConfirming, setConfirming] = useState(false);
  const goBack = (): void => setConfirming(false);

  function confirm(): void {
    setConfirming(false);
    approve.run();
  }

  return (
    <>
      <Banner message={approve.error} />
      <div className='decision'>
        <p ref={promptRef} className='muted' tabIndex={-1}>
          You are a reviewer, so there is nothing to sign. Read the document,
          then approve or decline it.
        </p>
        <div className='decision-buttons'>
          <Button variant='secondary' onClick={onDecline}>
            Decline
          </Button>
          <Button busy={approve.busy} onClick={() => setConfirming(true)}>
            Approve
          </Button>
        </div>
      </div>
      {isConfirming && (
        <Sheet title='Approve this document?' onClose={goBack}>
          <div className='stack'>
            <p className='muted'>
              Your approval goes on the certificate and cannot be undone.
            </p>
            <Button onClick={confirm}>Approve document</Button>
            <Button variant='secondary' onClick={goBack}>
              Go back
            </Button>
          </div>
        </Sheet>
      )}
    </>
  );
}
