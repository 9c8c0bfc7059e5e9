import type { Entries } from '@paraph/domain/rules/walkthrough';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { SigningAccess } from '../../../reducers/signingThunks';
import { useSigningSession } from '../hooks/useSigningSession';
import type { Signer } from '../types';
import { CodeGate } from './CodeGate';
import { OpenDocument } from './OpenDocument';
import { Unopened } from './Unopened';

interface SigningFlowProps {
  access: SigningAccess;
  signer: Signer;
  onLeave: () => void;
}

/** All of one recipient's visit, from the code to the last screen. */
export function SigningFlow({
  access,
  signer,
  onLeave,
}: SigningFlowProps): ReactNode {
  const { stage, enter, sendCode, open, act } = useSigningSession(access);
  // Kept up here, so that they outlive a lapsed session and its new code.
  const [entries, setEntries] = useState<Entries>();

  switch (stage.name) {
    case 'loading':
      return <Unopened onRetry={enter} onLeave={onLeave} />;
    case 'closed':
      return <Unopened error={stage.error} onRetry={enter} onLeave={onLeave} />;
    case 'gate':
      return (
        <CodeGate
          invitation={stage.invitation}
          onSendCode={sendCode}
          onSubmit={open}
          onLeave={onLeave}
        />
      );
    case 'open':
      // A guest has no other screen, so even a crash must leave a way out.
      return (
        <ErrorBoundary
          fallbackRender={({ error, resetErrorBoundary }) => (
            <Unopened
              error={error}
              onRetry={resetErrorBoundary}
              onLeave={onLeave}
            />
          )}>
          <OpenDocument
            visit={{
              session: stage.session,
              signer,
              entries,
              onEntries: setEntries,
              act,
              onLeave,
            }}
            onEnded={enter}
          />
        </ErrorBoundary>
      );
  }
}
