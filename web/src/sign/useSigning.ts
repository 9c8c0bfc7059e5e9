import { actionForPress } from '@paraph/domain/rules/fieldPress';
import { formatDateSigned } from '@paraph/domain/rules/fieldText';
import {
  startWalkthrough,
  type Walkthrough,
  type WalkthroughAction,
  walkthroughReducer,
} from '@paraph/domain/rules/walkthrough';
import {
  currentField,
  finishRequest,
  nextRequiredField,
  signatureKindOf,
} from '@paraph/domain/rules/walkthroughSelectors';
import type { DocumentDetail, Field } from '@paraph/domain/schemas/documents';
import type {
  Signature,
  SignatureKind,
} from '@paraph/domain/schemas/signatures';
import { type RefObject, useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import { type Action, useAction } from '../hooks/useAction';
import type { SigningLink } from './link/SigningLink';
import { localTimeZone } from './localTimeZone';
import type { ReaderHandle } from './reader/Reader';

interface PadRequest {
  kind: SignatureKind;
  fieldId: string;
}

export interface Signing {
  walk: Walkthrough;
  consent: Action;
  finish: Action;
  /** Set while the pad is open. */
  pad: PadRequest | null;
  /** For the control in the footer that fills the current field. */
  controlRef: (control: HTMLElement | null) => void;
  goTo: (field: Field) => void;
  press: (field: Field) => void;
  answer: (field: Field, value: string) => void;
  unsign: (field: Field) => void;
  openPad: (field: Field) => void;
  closePad: () => void;
  adopt: (pad: PadRequest, signature: Signature) => void;
}

function startingWalk(
  link: SigningLink,
  document: DocumentDetail,
): Walkthrough {
  const { invitation, entries } = link.state;

  return startWalkthrough({
    fields: document.fields,
    signer: {
      id: document.viewer.recipientId ?? '',
      name: invitation.recipientName,
    },
    today: formatDateSigned(new Date(), localTimeZone()),
    entries: entries ?? undefined,
  });
}

/** Runs the walk-through, and keeps the reader and the focus in step. */
export function useSigning(
  link: SigningLink,
  document: DocumentDetail,
  reader: RefObject<ReaderHandle | null>,
): Signing {
  const [walk, setWalk] = useState(() => startingWalk(link, document));
  const [pad, setPad] = useState<PadRequest | null>(null);
  const control = useRef<HTMLElement>(null);
  // A reply from the server must build on what was typed while it was awaited.
  const latest = useRef(walk);

  function apply(...actions: WalkthroughAction[]): void {
    latest.current = actions.reduce(walkthroughReducer, latest.current);
    setWalk(latest.current);
    link.keepEntries(latest.current.entries);
    finish.clearError();
  }

  function applyAndFollow(...actions: WalkthroughAction[]): void {
    // Safari opens its keyboard only for a focus given within the tap.
    flushSync(() => apply(...actions));
    control.current?.focus();

    const field = currentField(latest.current);
    if (field) {
      reader.current?.show(field);
    }
  }

  function visit(fieldId: string | undefined): void {
    if (fieldId) {
      applyAndFollow({ type: 'visit', fieldId });
    }
  }

  function answer(field: Field, value: string): void {
    apply({ type: 'answer', fieldId: field.id, value });
  }

  function openPad(field: Field): void {
    const kind = signatureKindOf(field);
    setPad(kind && { kind, fieldId: field.id });
  }

  function press(field: Field): void {
    const action = actionForPress(walk, field);

    if (!action) {
      openPad(field);
    } else if (action.type === 'answer') {
      // The page holds still while a row of boxes is ticked.
      apply(action);
    } else {
      applyAndFollow(action);
    }
  }

  const consent = useAction(async () => {
    await link.consent();
    visit(nextRequiredField(walk)?.id);
  });
  const finish = useAction(
    () => link.finish(finishRequest(walk, localTimeZone())),
    refusal => visit(refusal.fieldId),
  );

  return {
    walk,
    consent,
    finish,
    pad,
    controlRef: element => {
      control.current = element;
    },
    goTo: field => visit(field.id),
    press,
    answer,
    unsign: field => applyAndFollow({ type: 'unsign', fieldId: field.id }),
    openPad,
    closePad: () => setPad(null),
    adopt: ({ kind, fieldId }, signature) => {
      setPad(null);
      applyAndFollow(
        { type: 'adopt', kind, adopted: { signature } },
        { type: 'sign', fieldId },
      );
    },
  };
}
