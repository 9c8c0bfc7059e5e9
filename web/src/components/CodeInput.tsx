import { CODE_DIGITS } from '@paraph/domain/limits';
import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';

import './CodeInput.css';

interface CodeInputProps extends ComponentProps<'input'> {
  value: string;
  onCode: (code: string) => void;
}

/** One real input lies over the boxes, so that paste and autofill work. */
export function CodeInput({
  value,
  onCode,
  ...input
}: CodeInputProps): ReactElement {
  const caret = Math.min(value.length, CODE_DIGITS - 1);

  return (
    <div className='code-input'>
      <input
        inputMode='numeric'
        autoComplete='one-time-code'
        value={value}
        onChange={({ target }) =>
          onCode(
            target.value
              .normalize('NFKC')
              .replace(/\D/g, '')
              .slice(0, CODE_DIGITS),
          )
        }
        {...input}
      />
      {Array.from({ length: CODE_DIGITS }, (_, index) => (
        <span
          key={index}
          className={clsx('code-box', index === caret && 'code-box-next')}
          aria-hidden>
          {value[index]}
        </span>
      ))}
    </div>
  );
}
