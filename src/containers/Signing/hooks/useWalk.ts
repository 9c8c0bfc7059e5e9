import { actionForPress } from '@paraph/domain/rules/fieldPress';
import { formatDateSigned } from '@paraph/domain/rules/fieldText';
import {
  type AdoptedSignature,
  type Entries,
  startWalkthrough,
  type Walkthrough,
  walkthroughReducer,
  type WalkthroughStart,
} from '@paraph/domain/rules/walkthrough';
import {
  currentField,
  signatureKindOf,
} from '@paraph/domain/rules/walkthroughSelectors';
import type { Field } from '@paraph/domain/schemas/documents';
import type { SignatureKind } from '@paraph/domain/schemas/signatures';
import { useEffect, useReducer, useState } from 'react';

export interface WalkControls {
  walk: Walkthrough;
  /** What the pad is open for, if it is open. */
  padKind: SignatureKind | null;
  visit: (field: Field) => void;
  /** What a tap on the field does: sign it, tick it, or just go to it. */
  press: (field: Field) => void;
  answer: (field: Field, value: string) => void;
  unsign: (field: Field) => void;
  openPad: (field: Field) => void;
  closePad: () => void;
  adopt: (adopted: AdoptedSignature) => void;
}

interface WalkOptions extends Omit<WalkthroughStart, 'today'> {
  onVisit: (field: Field) => void;
  onEntries: (entries: Entries) => void;
}

/** Turns presses into steps of the walk-through that the web page shares. */
export function useWalk({
  onVisit,
  onEntries,
  ...start
}: WalkOptions): WalkControls {
  const [walk, dispatch] = useReducer(walkthroughReducer, null, () =>
    startWalkthrough({
      ...start,
      today: formatDateSigned(new Date()),
    }),
  );
  const [padField, setPadField] = useState<Field | null>(null);
  const padKind = padField && signatureKindOf(padField);

  useEffect(() => onEntries(walk.entries), [onEntries, walk.entries]);

  // Signing a field moves on to the next, and the page follows.
  const current = currentField(walk);
  useEffect(() => {
    if (current) {
      onVisit(current);
    }
  }, [onVisit, current]);

  function visit(field: Field): void {
    dispatch({ type: 'visit', fieldId: field.id });
    // It may be the current field already, which the signer has scrolled past.
    onVisit(field);
  }

  function press(field: Field): void {
    const action = actionForPress(walk, field);
    if (action) {
      dispatch(action);
    } else {
      setPadField(field);
    }
  }

  function adopt(adopted: AdoptedSignature): void {
    if (padField && padKind) {
      dispatch({ type: 'adopt', kind: padKind, adopted });
      dispatch({ type: 'sign', fieldId: padField.id });
    }
    setPadField(null);
  }

  return {
    walk,
    padKind,
    visit,
    press,
    answer: (field, value) =>
      dispatch({ type: 'answer', fieldId: field.id, value }),
    adopt,
    unsign: field => dispatch({ type: 'unsign', fieldId: field.id }),
    openPad: setPadField,
    closePad: () => setPadField(null),
  };
}
