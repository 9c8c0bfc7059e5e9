import { hasFinished } from '@paraph/domain/rules/signingOrder';
import type { ReactNode } from 'react';

import { useSavedSignaturesQuery } from '../../../reducers/savedSignaturesApi';
import { useSignerDocument } from '../hooks/useSignerDocument';
import type { Visit } from '../types';
import { Outcome } from './Outcome';
import { SigningDesk } from './SigningDesk';
import { Unopened } from './Unopened';

interface OpenDocumentProps {
  visit: Visit;
  onEnded: () => unknown;
}

export function OpenDocument({ visit, onEnded }: OpenDocumentProps): ReactNode {
  const { session, signer, onLeave } = visit;
  const { document, error, refetch } = useSignerDocument(session, onEnded);
  const saved = useSavedSignaturesQuery(undefined, {
    skip: signer !== 'account',
  });
  const recipient = document?.recipients.find(
    ({ id }) => id === session.recipientId,
  );
  // The walk-through starts from the default signature, so that must be current.
  const awaitsDefault = saved.isFetching && !visit.entries;

  if (!document || !recipient || awaitsDefault) {
    return <Unopened error={error} onRetry={refetch} onLeave={onLeave} />;
  }
  return hasFinished(recipient) ? (
    <Outcome visit={visit} document={document} recipient={recipient} />
  ) : (
    <SigningDesk
      visit={visit}
      document={document}
      recipient={recipient}
      savedSignatures={saved.data ?? []}
    />
  );
}
