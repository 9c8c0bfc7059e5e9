import { MAX_REASON_LENGTH } from '@paraph/domain/limits';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Labelled } from '../../components/Labelled';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import type { SigningLink } from '../link/SigningLink';

interface DeclineSheetProps {
  link: SigningLink;
  /** It stays mounted while shut, so that a half-written reason is kept. */
  isOpen: boolean;
  onClose: () => void;
}

export function DeclineSheet({
  link,
  isOpen,
  onClose,
}: DeclineSheetProps): ReactElement | null {
  const [reason, setReason] = useState('');
  const [wasTried, setTried] = useState(false);
  const decline = useAction(() => link.decline(reason));
  const isBlank = reason.trim() === '';

  if (!isOpen) {
    return null;
  }
  return (
    <Sheet title='Decline this document?' onClose={onClose}>
      <form
        className='stack'
        onSubmit={event => {
          event.preventDefault();
          setTried(true);
          if (!isBlank) {
            decline.run();
          }
        }}>
        <p className='muted'>
          This ends the request for everyone and cannot be undone.{' '}
          <bdi>{link.state.invitation.sender.name}</bdi> will see your reason.
        </p>
        <Labelled
          label='Reason'
          error={wasTried && isBlank ? 'Give a reason.' : decline.error}>
          {control => (
            <textarea
              {...control}
              className='input'
              dir='auto'
              rows={3}
              maxLength={MAX_REASON_LENGTH}
              value={reason}
              onChange={event => setReason(event.target.value)}
            />
          )}
        </Labelled>
        <Button type='submit' variant='destructive' busy={decline.busy}>
          Decline document
        </Button>
        <Button variant='secondary' onClick={onClose}>
          Go back
        </Button>
      </form>
    </Sheet>
  );
}
