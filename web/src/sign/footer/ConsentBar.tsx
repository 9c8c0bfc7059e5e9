import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { Action } from '../../hooks/useAction';
import './footer.css';

interface ConsentBarProps {
  consent: Action;
  onReadDisclosure: () => void;
  onDecline: () => void;
}

export function ConsentBar({
  consent,
  onReadDisclosure,
  onDecline,
}: ConsentBarProps): ReactElement {
  return (
    <>
      <Banner message={consent.error} />
      <div className='decision'>
        <p className='muted'>
          By continuing, you agree to use electronic records and signatures. See
          the{' '}
          <button type='button' className='link' onClick={onReadDisclosure}>
            e-signature disclosure
          </button>
          .
        </p>
        <div className='decision-buttons'>
          <Button variant='secondary' onClick={onDecline}>
            Decline
          </Button>
          <Button busy={consent.busy} onClick={() => consent.run()}>
            Agree and continue
          </Button>
        </div>
      </div>
    </>
  );
}
