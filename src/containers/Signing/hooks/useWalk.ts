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
  isFilled,
  signatureKindOf,
} from '@paraph/domain/rules/walkthroughSelectors';
import type { Field } from '@paraph/domain/schemas/documents';
import type { SignatureKind } from '@paraph/domain/schemas/signatures';
import { useEffect, useReducer, useState } from 'react';

import { useDevice } from '../../../core/device/DeviceContext';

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
  const { config } = useDevice();
  const [walk, dispatch] = useReducer(walkthroughReducer, null, () =>
    startWalkthrough({
      ...start,
      today: formatDateSigned(new Date(), config.timeZone()),
    }),
  );
  const [padField, setPadField] = useState<Field | null>(null);
  const padKind = padField && signatureKindOf(padField);

  useEffect(() => onEntries(walk.entries), [onEntries, walk.entries]);

  function visit(field: Field): void {
    dispatch({ type: 'visit', fieldId: field.id });
    onVisit(field);
  }

  function answer(field: Field, value: string): void {
    dispatch({ type: 'answer', fieldId: field.id, value });
  }

  function press(field: Field): void {
    const kind = signatureKindOf(field);
    visit(field);
    if (field.type === 'checkbox') {
      answer(field, String(!isFilled(walk, field)));
    } else if (kind && walk.entries.adopted[kind]) {
      dispatch({ type: 'sign', fieldId: field.id });
    } else if (kind) {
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
    answer,
    adopt,
    unsign: field => dispatch({ type: 'unsign', fieldId: field.id }),
    openPad: setPadField,
    closePad: () => setPadField(null),
  };
}
