import { duplicateField, repeatField } from '@paraph/domain/rules/newFields';
import type { DraftField } from '@paraph/domain/schemas/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { ViewerMoves } from '../../../components/pages/usePageViewer';
import { showToast } from '../../../components/toast';
import type { LocalDraft } from '../../../reducers/drafts/types';
import { type FieldAction, nudgeBox } from '../fieldActions';
import type { FieldEdits } from './useFieldEdits';

export interface Selection {
  field: DraftField | undefined;
  /** Whether the field's property sheet is open. */
  isEditing: boolean;
  select: (id: string | null, options?: { isEditing: boolean }) => void;
  /** Never changes identity, so it makes no field render again. */
  act: (field: DraftField, action: FieldAction) => void;
}

export function useSelection(
  { fields, pages }: LocalDraft,
  edits: FieldEdits,
  viewer: ViewerMoves,
): Selection {
  const { t } = useTranslation('editor');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isEditing, setEditing] = useState(false);

  const select: Selection['select'] = (id, options) => {
    setSelectedId(id);
    setEditing(options?.isEditing ?? false);
  };

  function repeat(field: DraftField): void {
    const copies = repeatField(field, fields, pages);
    if (edits.add(copies).length === copies.length) {
      showToast(t('field.repeated', { count: copies.length }));
    }
  }

  const act = useLatestCallback((field: DraftField, action: FieldAction) => {
    const page = pages[field.page - 1];
    if (!page) {
      return;
    }
    switch (action) {
      case 'edit':
        return select(field.id, { isEditing: true });
      case 'duplicate':
        return select(
          edits.add([duplicateField(field, page)])[0]?.id ?? field.id,
        );
      case 'repeat':
        return repeat(field);
      case 'remove':
        return edits.remove(field.id);
      default: {
        const box = nudgeBox(field, action, page);
        edits.change(field.id, box);
        // A screen reader loses a field that has left the screen.
        viewer.centreBox({ ...box, page: field.page });
      }
    }
  });

  const field = fields.find(({ id }) => id === selectedId);
  return { field, isEditing: isEditing && field !== undefined, select, act };
}
