import { MAX_FIELDS } from '@paraph/domain/limits';
import type { NewField } from '@paraph/domain/rules/newFields';
import {
  EMPTY_HISTORY,
  redo,
  remember,
  type Timeline,
  undo,
} from '@paraph/domain/rules/undoHistory';
import {
  type DraftField,
  TOO_MANY_FIELDS,
} from '@paraph/domain/schemas/fields';
import { useState } from 'react';

import { showToast } from '../../../components/toast';
import { newId } from '../../../utils/newId';

/** Each call is one step of undo. */
export interface FieldEdits {
  /** Adds all of them or, past the limit, none. Gives back what it added. */
  add: (newFields: NewField[]) => DraftField[];
  change: (id: string, patch: Partial<NewField>) => void;
  remove: (id: string) => void;
  undo: () => void;
  redo: () => void;
  canUndo: boolean;
  canRedo: boolean;
}

export function useFieldEdits(
  fields: DraftField[],
  save: (fields: DraftField[]) => void,
): FieldEdits {
  const [last, setLast] = useState<Timeline<DraftField[]> | null>(null);
  // Fields that came from another device end the history: undo would drop them.
  const history = last?.present === fields ? last.history : EMPTY_HISTORY;

  function goTo(timeline: Timeline<DraftField[]>): void {
    setLast(timeline);
    save(timeline.present);
  }

  function commit(present: DraftField[]): void {
    goTo({ history: remember(history, fields), present });
  }

  return {
    add: newFields => {
      if (fields.length + newFields.length > MAX_FIELDS) {
        showToast(TOO_MANY_FIELDS, 'danger');
        return [];
      }
      const added = newFields.map(field => ({ ...field, id: newId() }));
      if (added.length > 0) {
        commit([...fields, ...added]);
      }
      return added;
    },
    change: (id, patch) => {
      const before = fields.find(field => field.id === id);
      const after = before && { ...before, ...patch };
      if (after && JSON.stringify(after) !== JSON.stringify(before)) {
        commit(fields.map(field => (field === before ? after : field)));
      }
    },
    remove: id => commit(fields.filter(field => field.id !== id)),
    undo: () => goTo(undo({ history, present: fields })),
    redo: () => goTo(redo({ history, present: fields })),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
  };
}
