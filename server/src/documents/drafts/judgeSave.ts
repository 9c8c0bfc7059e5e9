import type { DraftSaveRow } from '../../platform/database/tables/documents';

export interface Save {
  /** The time that the device gave its edit. */
  editedAt: Date;
  /** The version that the edit was made from. */
  base: Date | null;
  namesDevice: boolean;
  /** The same device's save before this one. */
  previous: DraftSaveRow | undefined;
}

export interface Verdict {
  wins: boolean;
  /** The two sides never saw each other, so the loser has to be kept. */
  editedApart: boolean;
}

/** A clock that runs ahead must not win every conflict to come. */
export function notAfter(now: Date, editedAt: Date): Date {
  return editedAt < now ? editedAt : now;
}

function isSameTime(a: Date | null, b: Date): boolean {
  return a?.getTime() === b.getTime();
}

/** Last write wins, between a save and the stored version of its draft. */
export function judgeSave(save: Save, version: Date, now: Date): Verdict {
  const { editedAt, base, namesDevice, previous } = save;
  const followsOwnSave =
    previous !== undefined &&
    previous.won &&
    isSameTime(previous.repliedVersion, version) &&
    editedAt >= previous.editedAt;

  if (!namesDevice && base === null) {
    const wins = followsOwnSave || notAfter(now, editedAt) >= version;
    return { wins, editedApart: false };
  }
  // A stale base is no conflict where the device only missed its own reply.
  if (isSameTime(base, version) || (namesDevice && followsOwnSave)) {
    return { wins: true, editedApart: false };
  }

  const wasOvertakenByOwnSave =
    namesDevice &&
    previous !== undefined &&
    editedAt < previous.editedAt &&
    (base === null || base < previous.repliedVersion);
  if (wasOvertakenByOwnSave) {
    return { wins: false, editedApart: false };
  }
  return { wins: notAfter(now, editedAt) > version, editedApart: true };
}
