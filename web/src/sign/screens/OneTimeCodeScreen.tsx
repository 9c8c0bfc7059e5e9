import {
  CODE_DIGITS,
  CODE_RESEND_SECONDS,
  CODE_VALID_MINUTES,
} from '@paraph/domain/limits';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { Labelled } from '../../components/Labelled';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import type { SigningLink } from '../link/SigningLink';
import { GatePage } from './GatePage';

export function OneTimeCodeScreen({
  link,
}: {
  link: SigningLink;
}): ReactElement {
  const { invitation, awaitsCode } = link.state;
  const [code, setCode] = useState('');
  const [secondsToResend, startCountdown] = useCountdown();

  const open = useAction(
    (typed: string) => link.open(typed),
    () => setCode(''),
  );
  const send = useAction(async () => {
    await link.sendCode();
    open.clearError();
    startCountdown(CODE_RESEND_SECONDS);
  });

  function enter(typed: string): void {
    setCode(typed);
    open.clearError();
    if (typed.length === CODE_DIGITS) {
      open.run(typed);
    }
  }

  const bySms = invitation.authType === 'sms_otp';
  const destination = <strong>{invitation.codeDestination}</strong>;

  if (!awaitsCode) {
    return (
      <GatePage
        link={link}
        title='This document needs a code'
        lead={
          <>
            We will {bySms ? 'text' : 'email'} a 6-digit code to {destination}.
          </>
        }>
        <Banner message={send.error} />
        <Button busy={send.busy} onClick={() => send.run()}>
          Send the code
        </Button>
      </GatePage>
    );
  }

  return (
    <GatePage
      link={link}
      title={bySms ? 'Check your messages' : 'Check your email'}
      lead={
        <>
          We sent a code to {destination}. It works for {CODE_VALID_MINUTES}{' '}
          minutes.
        </>
      }>
      <div className='stack'>
        <Labelled label='6-digit code' error={open.error}>
          {control => (
            <CodeInput {...control} autoFocus value={code} onCode={enter} />
          )}
        </Labelled>
        <Banner message={send.error} />
        {open.busy ? (
          <Button busy>Checking the code</Button>
        ) : (
          <Button
            variant='secondary'
            busy={send.busy}
            disabled={secondsToResend > 0}
            onClick={() => send.run()}>
            Send a new code{secondsToResend > 0 && ` in ${secondsToResend} s`}
          </Button>
        )}
      </div>
    </GatePage>
  );
}
