import type { Field, FieldValue } from '../schemas/documents';
import type { SignatureKind } from '../schemas/signatures';
import type { Finish, GivenValue } from '../schemas/signing';
import type { AdoptedSignature, Walkthrough } from './walkthrough';

export interface Progress {
  done: number;
  total: number;
}

export function signatureKindOf({ type }: Field): SignatureKind | null {
  return type === 'signature' || type === 'initials' ? type : null;
}

function signatureIn(walk: Walkthrough, field: Field): AdoptedSignature | null {
  const kind = signatureKindOf(field);

  return kind && walk.entries.signed[field.id]
    ? (walk.entries.adopted[kind] ?? null)
    : null;
}

/** What one of the signer's fields shows now. */
export function valueOf(walk: Walkthrough, field: Field): FieldValue | null {
  const answer = walk.entries.answers[field.id];

  switch (field.type) {
    case 'signature':
    case 'initials':
      return signatureIn(walk, field)?.signature ?? null;
    case 'date':
      return walk.today;
    case 'name':
      return answer ?? walk.signerName;
    case 'checkbox':
      return answer ?? 'false';
    case 'text':
    case 'dropdown':
      return answer ?? null;
  }
}

export function isFilled(walk: Walkthrough, field: Field): boolean {
  const value = valueOf(walk, field);
  if (field.type === 'checkbox') {
    return value === 'true';
  }
  return typeof value === 'string' ? value.trim() !== '' : value !== null;
}

function isMissing(walk: Walkthrough, field: Field): boolean {
  return field.required && !isFilled(walk, field);
}

function currentIndex(walk: Walkthrough): number {
  return walk.fields.findIndex(field => field.id === walk.currentFieldId);
}

export function currentField(walk: Walkthrough): Field | null {
  return walk.fields[currentIndex(walk)] ?? null;
}

/** Looks onward from the current field, and then again from the top. */
function findOnward(
  walk: Walkthrough,
  matches: (field: Field) => boolean,
): Field | null {
  const onward = walk.fields.slice(currentIndex(walk) + 1);

  return onward.find(matches) ?? walk.fields.find(matches) ?? null;
}

/** Where Next leads. Null once the signer can finish. */
export function nextRequiredField(walk: Walkthrough): Field | null {
  return findOnward(walk, field => isMissing(walk, field));
}

/** Steps back through every field that the signer can change, filled or not. */
export function previousField(walk: Walkthrough): Field | null {
  const backwards = { ...walk, fields: [...walk.fields].reverse() };

  return findOnward(
    backwards,
    field => field.type !== 'date' && field.id !== walk.currentFieldId,
  );
}

export function emptyOptionalFields(walk: Walkthrough): Field[] {
  return walk.fields.filter(field => !field.required && !isFilled(walk, field));
}

export function nextOptionalField(walk: Walkthrough): Field | null {
  const empty = new Set(emptyOptionalFields(walk));

  return findOnward(walk, field => empty.has(field));
}

/** Required fields, leaving out those that have filled themselves. */
export function progressOf(walk: Walkthrough): Progress {
  const asked = walk.fields.filter(field =>
    field.type === 'date' || field.type === 'name'
      ? isMissing(walk, field)
      : field.required,
  );

  return {
    done: asked.filter(field => isFilled(walk, field)).length,
    total: asked.length,
  };
}

export function canFinish(walk: Walkthrough): boolean {
  return !walk.fields.some(field => isMissing(walk, field));
}

/** What the pad's Type tab starts with: the name, or its first letters. */
export function suggestedText(kind: SignatureKind, name: string): string {
  if (kind === 'signature') {
    return name;
  }
  return name
    .split(/\s+/)
    .map(word => /\p{L}/u.exec(word)?.[0] ?? '')
    .join('')
    .toUpperCase();
}

/** The body of Finish. Each signature travels once, however often it stands. */
export function finishRequest(walk: Walkthrough, timeZone: string): Finish {
  const firstUses = new Map<string, string>();

  function givenValue(field: Field): GivenValue | null {
    const adopted = signatureIn(walk, field);
    if (!adopted) {
      const isGiven = field.type === 'checkbox' || isFilled(walk, field);
      return isGiven && field.type !== 'date' ? valueOf(walk, field) : null;
    }

    const firstUse = firstUses.get(field.type);
    if (firstUse) {
      return { kind: 'same', fieldId: firstUse };
    }
    firstUses.set(field.type, field.id);
    return adopted.savedId
      ? { kind: 'saved', id: adopted.savedId }
      : adopted.signature;
  }

  return {
    timeZone,
    values: walk.fields.flatMap(field => {
      const value = givenValue(field);
      return value === null ? [] : { fieldId: field.id, value };
    }),
  };
}
