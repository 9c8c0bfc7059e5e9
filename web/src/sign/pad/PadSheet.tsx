import { mdiEraser, mdiUndo } from '@mdi/js';
import { DEFAULT_HANDWRITING } from '@paraph/domain/look/handwriting';
import { suggestedText } from '@paraph/domain/rules/walkthroughSelectors';
import type {
  Signature,
  SignatureKind,
  Strokes,
  TypedSignature,
} from '@paraph/domain/schemas/signatures';
import { type ReactElement, useState } from 'react';

import { Button, IconButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { DrawPad } from './DrawPad';
import './PadSheet.css';
import { TypePad } from './TypePad';

const METHODS = ['Draw', 'Type'] as const;

interface PadSheetProps {
  kind: SignatureKind;
  signerName: string;
  onAdopt: (signature: Signature) => void;
  onClose: () => void;
}

export function PadSheet({
  kind,
  signerName,
  onAdopt,
  onClose,
}: PadSheetProps): ReactElement {
  const [method, setMethod] = useState<(typeof METHODS)[number]>('Draw');
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [typed, setTyped] = useState<TypedSignature>({
    kind: 'typed',
    text: suggestedText(kind, signerName),
    font: DEFAULT_HANDWRITING,
  });

  const isDrawing = method === 'Draw';
  const text = typed.text.trim();

  return (
    <Sheet title={`Your ${kind}`} closesOnBackdrop={false} onClose={onClose}>
      <form
        className='pad'
        onSubmit={event => {
          event.preventDefault();
          onAdopt(isDrawing ? { kind: 'drawn', strokes } : { ...typed, text });
        }}>
        <div className='pad-tools'>
          <div className='pad-methods'>
            {METHODS.map(name => (
              <button
                key={name}
                type='button'
                aria-pressed={name === method}
                onClick={() => setMethod(name)}>
                {name}
              </button>
            ))}
          </div>
          {isDrawing && (
            <>
              <IconButton
                label='Undo'
                icon={mdiUndo}
                disabled={strokes.length === 0}
                onClick={() => setStrokes(strokes.slice(0, -1))}
              />
              <IconButton
                label='Clear'
                icon={mdiEraser}
                disabled={strokes.length === 0}
                onClick={() => setStrokes([])}
              />
            </>
          )}
        </div>
        {isDrawing ? (
          <DrawPad
            strokes={strokes}
            hint={`Draw your ${kind} here`}
            onChange={setStrokes}
          />
        ) : (
          <TypePad kind={kind} typed={typed} onChange={setTyped} />
        )}
        <div className='pad-adopt stack'>
          <p>
            This will stand for your handwritten {kind} wherever you place it in
            this document.
          </p>
          <Button
            type='submit'
            disabled={isDrawing ? strokes.length === 0 : text === ''}>
            {kind === 'signature' ? 'Adopt and sign' : 'Adopt and initial'}
          </Button>
        </div>
      </form>
    </Sheet>
  );
}
