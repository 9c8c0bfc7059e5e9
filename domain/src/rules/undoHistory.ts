export const MAX_UNDO_STEPS = 50;

/** The states before and after the present one, nearest first. */
export interface UndoHistory<State> {
  past: readonly State[];
  future: readonly State[];
}

export interface Timeline<State> {
  history: UndoHistory<State>;
  present: State;
}

export const EMPTY_HISTORY: UndoHistory<never> = { past: [], future: [] };

/** Notes the state that an edit is about to replace. */
export function remember<State>(
  { past }: UndoHistory<State>,
  replaced: State,
): UndoHistory<State> {
  return { past: [replaced, ...past].slice(0, MAX_UNDO_STEPS), future: [] };
}

export function undo<State>(timeline: Timeline<State>): Timeline<State> {
  const [present, ...past] = timeline.history.past;
  if (present === undefined) {
    return timeline;
  }
  const future = [timeline.present, ...timeline.history.future];
  return { history: { past, future }, present };
}

export function redo<State>(timeline: Timeline<State>): Timeline<State> {
  const [present, ...future] = timeline.history.future;
  if (present === undefined) {
    return timeline;
  }
  const past = [timeline.present, ...timeline.history.past];
  return { history: { past, future }, present };
}
