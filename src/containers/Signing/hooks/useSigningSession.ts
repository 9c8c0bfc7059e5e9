import type {
  Invitation,
  SigningSession,
} from '@paraph/domain/schemas/signing';
import { useEffect, useEffectEvent, useState } from 'react';

import { type ApiError, toApiError } from '../../../core/http/apiError';
import { useAppDispatch } from '../../../reducers/hooks';
import {
  actAsSigner,
  type SignerAction,
  type SigningAccess,
} from '../../../reducers/signingThunks';
import { useOpeningSteps } from './useOpeningSteps';

type Stage =
  | { name: 'loading' }
  | { name: 'closed'; error: ApiError }
  | { name: 'gate'; invitation: Invitation }
  | { name: 'open'; session: SigningSession };

export type Act = (action: SignerAction, data: unknown) => Promise<void>;

export interface SigningControls {
  stage: Stage;
  /** Starts again from the invitation, which says why a session has ended. */
  enter: () => Promise<unknown>;
  sendCode: () => Promise<unknown>;
  open: (code: string) => Promise<unknown>;
  act: Act;
}

/** Takes a recipient from their invitation, through their code, to a session. */
export function useSigningSession(access: SigningAccess): SigningControls {
  const dispatch = useAppDispatch();
  const takeStep = useOpeningSteps(access);
  const [stage, setStage] = useState<Stage>({ name: 'loading' });

  async function open(code?: string): Promise<SigningSession> {
    const session = await takeStep<SigningSession>('open', code);
    setStage({ name: 'open', session });
    return session;
  }

  async function enter(): Promise<SigningSession | null> {
    try {
      const invitation = await takeStep<Invitation>('invitation');
      if (invitation.authType === 'none') {
        return await open();
      }
      setStage({ name: 'gate', invitation });
    } catch (error) {
      setStage({ name: 'closed', error: toApiError(error) });
    }
    return null;
  }

  /** The request can end while its signer is still at the code. */
  function closeIfEnded(error: unknown): never {
    if (toApiError(error).status === 410) {
      setStage({ name: 'closed', error: toApiError(error) });
    }
    throw error;
  }

  const act: Act = async (action, data) => {
    if (stage.name !== 'open') {
      return;
    }
    try {
      await dispatch(actAsSigner(stage.session, action, data));
    } catch (error) {
      const renewed = endsTheSession(error) && (await enter());
      if (!renewed) {
        throw error;
      }
      await dispatch(actAsSigner(renewed, action, data));
    }
  };

  const enterOnce = useEffectEvent(enter);
  useEffect(() => void enterOnce(), []);

  return {
    stage,
    enter,
    act,
    open: code => open(code).catch(closeIfEnded),
    sendCode: () => takeStep('code').catch(closeIfEnded),
  };
}

/** The token has lapsed, or the request has ended under the signer. */
export function endsTheSession(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 401 || status === 404 || status === 409 || status === 410;
}
