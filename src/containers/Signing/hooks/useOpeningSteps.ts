import type { SigningToken } from '@paraph/domain/schemas/signing';
import { useRef } from 'react';

import { toApiError } from '../../../core/http/apiError';
import { useAppDispatch } from '../../../reducers/hooks';
import {
  type OpeningStep,
  type SigningAccess,
  signingTokenFor,
  takeOpeningStep,
} from '../../../reducers/signingThunks';

type TakeStep = <Reply>(step: OpeningStep, code?: string) => Promise<Reply>;

/**
 * Uses one token for as long as it lasts, because each token that a host asks
 * for goes into the audit trail as another hosting.
 */
export function useOpeningSteps(access: SigningAccess): TakeStep {
  const dispatch = useAppDispatch();
  const held = useRef<SigningToken | null>(null);

  async function take<Reply>(step: OpeningStep, code?: string): Promise<Reply> {
    held.current ??= await dispatch(signingTokenFor(access));
    return dispatch(takeOpeningStep<Reply>(step, { ...held.current, code }));
  }

  return async (step, code) => {
    try {
      return await take(step, code);
    } catch (error) {
      if (toApiError(error).code !== 'link_invalid' || 'token' in access) {
        throw error;
      }
      held.current = null;
      return take(step, code);
    }
  };
}
