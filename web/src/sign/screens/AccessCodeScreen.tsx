import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Labelled } from '../../components/Labelled';
import { useAction } from '../../hooks/useAction';
import type { SigningLink } from '../link/SigningLink';
import { GatePage } from './GatePage';

export function AccessCodeScreen({
  link,
}: {
  link: SigningLink;
}): ReactElement {
  const [code, setCode] = useState('');
  const open = useAction(() => link.open(code));

  return (
    <GatePage
      link={link}
      title='Enter your access code'
      lead='The sender shares this code with you separately. Ask them if you do not have it.'>
      <form
        className='stack'
        onSubmit={event => {
          event.preventDefault();
          open.run();
        }}>
        <Labelled label='Access code' error={open.error}>
          {control => (
            <input
              {...control}
              className='input'
              autoCapitalize='none'
              autoComplete='off'
              autoCorrect='off'
              spellCheck={false}
              enterKeyHint='go'
              value={code}
              onChange={event => {
                setCode(event.target.value);
                open.clearError();
              }}
            />
          )}
        </Labelled>
        <Button type='submit' busy={open.busy} disabled={code.trim() === ''}>
          Open document
        </Button>
      </form>
    </GatePage>
  );
}
