import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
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
          <Button
            busy={approve.busy}
            onClick={({ detail: clicksInARow }) => {
              // This button takes the place of Agree, under the same finger.
              if (clicksInARow < 2) {
                approve.run();
              }
            }}>
            Approve
          </Button>
        </div>
      </div>
    </>
  );
}
