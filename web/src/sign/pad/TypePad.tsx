import { MAX_NAME_LENGTH } from '@paraph/domain/limits';
import { HANDWRITINGS } from '@paraph/domain/look/handwriting';
import type {
  SignatureKind,
  TypedSignature,
} from '@paraph/domain/schemas/signatures';
import type { ReactElement } from 'react';

import '../../components/input.css';
import { HANDWRITING_FAMILIES } from '../fields/fonts';
import { ValueView } from '../fields/ValueView';

const SAMPLE_BOX = { width: 260, height: 42 };

interface TypePadProps {
  kind: SignatureKind;
  typed: TypedSignature;
  onChange: (typed: TypedSignature) => void;
}

export function TypePad({ kind, typed, onChange }: TypePadProps): ReactElement {
  return (
    <div className='type-pad'>
      <label>
        <span className='input-label'>
          {kind === 'signature' ? 'Your name' : 'Your initials'}
        </span>
        <input
          className='input'
          dir='auto'
          autoComplete='off'
          spellCheck={false}
          maxLength={MAX_NAME_LENGTH}
          value={typed.text}
          onChange={event => onChange({ ...typed, text: event.target.value })}
        />
      </label>
      <div className='hands' role='radiogroup' aria-label='Handwriting'>
        {HANDWRITINGS.map(font => (
          <label key={font} className='hand choice'>
            <span
              style={{ aspectRatio: SAMPLE_BOX.width / SAMPLE_BOX.height }}
              aria-hidden>
              <ValueView
                type={kind}
                value={{ ...typed, font }}
                {...SAMPLE_BOX}
              />
            </span>
            <input
              type='radio'
              name='handwriting'
              aria-label={HANDWRITING_FAMILIES[font]}
              checked={font === typed.font}
              onChange={() => onChange({ ...typed, font })}
            />
          </label>
        ))}
      </div>
    </div>
  );
}
