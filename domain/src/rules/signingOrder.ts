import type { Recipient } from '../schemas/recipients';

type Ordered = Pick<Recipient, 'order'>;
type Stated = Pick<Recipient, 'state'>;

export function isInvited({ state }: Stated): boolean {
  return state !== 'pending';
}

/** It is this recipient's turn, and they have not answered yet. */
export function isAwaited({ state }: Stated): boolean {
  return state === 'sent' || state === 'viewed';
}

export function hasFinished({ state }: Stated): boolean {
  return state === 'signed' || state === 'reviewed';
}

/** Those whose turn has come and who have not been told yet. */
export function recipientsToInvite<R extends Ordered & Stated>(
  recipients: readonly R[],
  enforceOrder: boolean,
): R[] {
  const unfinished = recipients.filter(recipient => !hasFinished(recipient));
  const currentStep = Math.min(...unfinished.map(({ order }) => order));
  return unfinished.filter(
    recipient =>
      !isInvited(recipient) &&
      (!enforceOrder || recipient.order === currentStep),
  );
}

export function inSigningOrder<R extends Ordered>(
  recipients: readonly R[],
): R[] {
  return [...recipients].sort((a, b) => a.order - b.order);
}

/** The order of someone who is added at the end, in a step of their own. */
export function nextStep(recipients: readonly Ordered[]): number {
  return Math.max(0, ...recipients.map(({ order }) => order)) + 1;
}

function sharesStepWithPrevious(
  recipients: readonly Ordered[],
  index: number,
): boolean {
  return index > 0 && recipients[index]?.order === recipients[index - 1]?.order;
}

function numberSteps<R extends Ordered>(
  recipients: readonly R[],
  joinsPrevious: (index: number) => boolean,
): R[] {
  let order = 0;
  return recipients.map((recipient, index) => {
    if (index === 0 || !joinsPrevious(index)) {
      order += 1;
    }
    return { ...recipient, order };
  });
}

/** Numbers the list from 1 without gaps. Neighbours keep a step they share. */
export function renumber<R extends Ordered>(recipients: readonly R[]): R[] {
  return numberSteps(recipients, index =>
    sharesStepWithPrevious(recipients, index),
  );
}

export function setSameStepAsPrevious<R extends Ordered>(
  recipients: readonly R[],
  changedIndex: number,
  sameStep: boolean,
): R[] {
  return numberSteps(recipients, index =>
    index === changedIndex
      ? sameStep
      : sharesStepWithPrevious(recipients, index),
  );
}

/** A drag. Someone dropped in the middle of a shared step joins that step. */
export function moveRecipient<R extends Ordered>(
  recipients: readonly R[],
  from: number,
  to: number,
): R[] {
  const list = [...recipients];
  const [moved] = list.splice(from, 1);
  if (moved) {
    const partner = sharesStepWithPrevious(list, to) ? list[to] : undefined;
    list.splice(to, 0, { ...moved, order: (partner ?? moved).order });
  }
  return renumber(list);
}
