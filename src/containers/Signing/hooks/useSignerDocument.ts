import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { SigningSession } from '@paraph/domain/schemas/signing';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDocumentToSignQuery } from '../../../reducers/signingApi';
import { endsTheSession } from './useSigningSession';

// Someone who signs by link has no account, and so gets no live events.
const POLL_MS = 20_000;
const POLL_WHILE_FINALISING_MS = 700;

interface SignerDocument {
  document: DocumentDetail | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Keeps the document current, and reports when the session stops working. */
export function useSignerDocument(
  { documentId, accessToken }: SigningSession,
  onEnded: () => unknown,
): SignerDocument {
  const [isFinalising, setFinalising] = useState(false);
  const { data, error, refetch } = useDocumentToSignQuery(
    { documentId, bearer: accessToken },
    { pollingInterval: isFinalising ? POLL_WHILE_FINALISING_MS : POLL_MS },
  );
  if (data && data.finalising !== isFinalising) {
    setFinalising(data.finalising);
  }

  const isLive =
    !data || data.status === 'in_progress' || data.status === 'completed';
  const hasEnded = !isLive || endsTheSession(error);
  const reportEnd = useEffectEvent(onEnded);
  useEffect(() => {
    if (hasEnded) {
      reportEnd();
    }
  }, [hasEnded]);

  return { document: data, error, refetch };
}
