import { DEFAULT_HANDWRITING } from '@paraph/domain/look/handwriting';
import type { AdoptedSignature } from '@paraph/domain/rules/walkthrough';
import {
  type SavedSignature,
  signatureSchema,
  type Strokes,
} from '@paraph/domain/schemas/signatures';
import { type Dispatch, type SetStateAction, useState } from 'react';

import type { TypedSignature } from './TypingPad';

export type PadMode = 'draw' | 'type' | 'saved';

export interface SignaturePadState {
  mode: PadMode;
  setMode: (mode: PadMode) => void;
  strokes: Strokes;
  setStrokes: Dispatch<SetStateAction<Strokes>>;
  typed: TypedSignature;
  setTyped: (typed: TypedSignature) => void;
  chosen: SavedSignature | undefined;
  choose: (saved: SavedSignature) => void;
  isBlank: boolean;
  /** What the open tab holds, or what is wrong with it. */
  read: () => { adopted?: AdoptedSignature; problem?: string };
}

/** Each tab keeps its own work while another is open. */
export function useSignaturePad(
  text: string,
  saved: SavedSignature[],
): SignaturePadState {
  const [mode, setMode] = useState<PadMode>(
    saved.length > 0 ? 'saved' : 'draw',
  );
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [typed, setTyped] = useState<TypedSignature>({
    kind: 'typed',
    text,
    font: DEFAULT_HANDWRITING,
  });
  const [choice, choose] = useState<SavedSignature>();
  const chosen = choice ?? saved.find(one => one.isDefault) ?? saved[0];

  const isBlank = {
    draw: strokes.length === 0,
    type: typed.text.trim() === '',
    saved: !chosen,
  }[mode];

  const read: SignaturePadState['read'] = () => {
    if (mode === 'saved' && chosen) {
      return { adopted: { signature: chosen.signature, savedId: chosen.id } };
    }
    const { data, error } = signatureSchema.safeParse(
      mode === 'type' ? typed : { kind: 'drawn', strokes },
    );
    return error
      ? { problem: error.issues[0]?.message }
      : { adopted: { signature: data } };
  };

  return {
    mode,
    setMode,
    strokes,
    setStrokes,
    typed,
    setTyped,
    chosen,
    choose,
    isBlank,
    read,
  };
}
