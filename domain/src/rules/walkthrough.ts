// One signer's way through their fields, as a reducer that the app and the web
// page both run. `walkthroughSelectors` reads it.

import type { Field } from '../schemas/documents';
import type {
  SavedSignature,
  Signature,
  SignatureKind,
} from '../schemas/signatures';
import { inReadingOrder } from './readingOrder';
import { nextRequiredField } from './walkthroughSelectors';

export interface AdoptedSignature {
  signature: Signature;
  /** Set when it is one of the account's saved signatures. */
  savedId?: string;
}

/** All that the signer has put in. Plain JSON, so that it can be kept. */
export interface Entries {
  /** By field id: text, name, checkbox and dropdown fields. */
  answers: Record<string, string>;
  /** By field id: true where the adopted signature or initials stand. */
  signed: Record<string, boolean>;
  adopted: Partial<Record<SignatureKind, AdoptedSignature>>;
}

export interface Walkthrough {
  /** The signer's own fields, in reading order. */
  fields: Field[];
  signerName: string;
  /** What date fields show until the server fills them at Finish. */
  today: string;
  entries: Entries;
  currentFieldId: string | null;
}

export interface WalkthroughStart {
  /** All of the document's fields. */
  fields: Field[];
  signer: { id: string; name: string };
  today: string;
  /** The defaults among them start out adopted. */
  savedSignatures?: SavedSignature[];
  /** Entries that were kept from an earlier visit. */
  entries?: Entries;
}

export type WalkthroughAction =
  | { type: 'visit'; fieldId: string | null }
  | { type: 'answer'; fieldId: string; value: string }
  /** Adopting again changes every field of that kind that is signed. */
  | { type: 'adopt'; kind: SignatureKind; adopted: AdoptedSignature }
  /** Also moves on to the next required field, so that each takes one tap. */
  | { type: 'sign'; fieldId: string }
  | { type: 'unsign'; fieldId: string };

function adoptDefaults(savedSignatures: SavedSignature[]): Entries['adopted'] {
  return Object.fromEntries(
    savedSignatures
      .filter(saved => saved.isDefault)
      .map(({ kind, signature, id }) => [kind, { signature, savedId: id }]),
  );
}

export function startWalkthrough({
  fields,
  signer,
  today,
  savedSignatures = [],
  entries,
}: WalkthroughStart): Walkthrough {
  return {
    fields: inReadingOrder(
      fields.filter(field => field.recipientId === signer.id),
    ),
    signerName: signer.name,
    today,
    entries: entries ?? {
      answers: {},
      signed: {},
      adopted: adoptDefaults(savedSignatures),
    },
    currentFieldId: null,
  };
}

export function walkthroughReducer(
  walk: Walkthrough,
  action: WalkthroughAction,
): Walkthrough {
  const { answers, signed, adopted } = walk.entries;
  const enter = (
    currentFieldId: string | null,
    change: Partial<Entries>,
  ): Walkthrough => ({
    ...walk,
    currentFieldId,
    entries: { ...walk.entries, ...change },
  });

  switch (action.type) {
    case 'visit':
      return { ...walk, currentFieldId: action.fieldId };
    case 'answer':
      return enter(action.fieldId, {
        answers: { ...answers, [action.fieldId]: action.value },
      });
    case 'adopt':
      return enter(walk.currentFieldId, {
        adopted: { ...adopted, [action.kind]: action.adopted },
      });
    case 'sign': {
      const after = enter(action.fieldId, {
        signed: { ...signed, [action.fieldId]: true },
      });
      const next = nextRequiredField(after);
      return next ? { ...after, currentFieldId: next.id } : after;
    }
    case 'unsign':
      return enter(action.fieldId, {
        signed: { ...signed, [action.fieldId]: false },
      });
  }
}
