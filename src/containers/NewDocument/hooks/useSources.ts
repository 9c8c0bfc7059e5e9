import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  deleteDraft,
  editDraft,
  startDraft,
} from '../../../reducers/drafts/draftEdits';
import { draftActions } from '../../../reducers/drafts/draftsSlice';
import { removeUnusedFiles } from '../../../reducers/drafts/draftStorage';
import { selectDraft } from '../../../reducers/drafts/selectors';
import { titleFrom } from '../../../reducers/drafts/sources';
import type {
  DraftPatch,
  DraftSource,
  LocalDraft,
} from '../../../reducers/drafts/types';
import { useAppDispatch, useAppSelector } from '../../../reducers/hooks';
import type { ScreenProps } from '../../../routes/types';

export type FieldsAnswer = 'keep' | 'delete' | 'cancel';

interface Sources {
  /** Undefined until the first file is picked. */
  draft: LocalDraft | undefined;
  change: (sources: DraftSource[]) => void;
  /** A change waits to hear what becomes of the fields. */
  isAsking: boolean;
  answer: (answer: FieldsAnswer) => void;
}

/** The title follows the first file until the user gives another. */
function patchFor(draft: LocalDraft, sources: DraftSource[]): DraftPatch {
  const [before] = draft.sources;
  const [after] = sources;
  const isAutomatic =
    !draft.title || (before && draft.title === titleFrom(before));
  return isAutomatic && after
    ? { sources, title: titleFrom(after) }
    : { sources };
}

/** Files that are added at the end leave every page where it was. */
function movesPages(draft: LocalDraft, sources: DraftSource[]): boolean {
  return draft.sources.some(({ id }, index) => sources[index]?.id !== id);
}

/** Each change goes straight into a draft, so that a kill loses no photo. */
export function useSources({
  navigation,
  route,
}: ScreenProps<'NewDocument'>): Sources {
  const { purpose, draftId = null } = route.params;
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state =>
    draftId === null ? undefined : selectDraft(state, draftId),
  );
  const [waiting, setWaiting] = useState<DraftSource[] | null>(null);
  const [keepsFields, setKeepsFields] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (draftId === null) {
        return undefined;
      }
      dispatch(draftActions.arrangingBegan({ draftId }));
      return () => dispatch(draftActions.arrangingEnded({ draftId }));
    }, [dispatch, draftId]),
  );

  function start(sources: DraftSource[]): void {
    const title = sources[0] ? titleFrom(sources[0]) : '';
    const id = dispatch(startDraft(purpose, { sources, title }));
    dispatch(draftActions.arrangingBegan({ draftId: id }));
    navigation.setParams({ draftId: id });
  }

  function change(sources: DraftSource[]): void {
    if (!draft) {
      start(sources);
    } else if (
      sources.length + draft.recipients.length + draft.fields.length ===
      0
    ) {
      dispatch(deleteDraft(draft.id));
    } else if (
      draft.fields.length > 0 &&
      !keepsFields &&
      movesPages(draft, sources)
    ) {
      setWaiting(sources);
    } else {
      dispatch(editDraft(draft.id, patchFor(draft, sources)));
    }
  }

  function answer(choice: FieldsAnswer): void {
    setWaiting(null);
    if (!draft || !waiting) {
      return;
    }
    if (choice === 'cancel') {
      void dispatch(removeUnusedFiles(waiting));
    } else {
      const fields = choice === 'keep' ? draft.fields : [];
      setKeepsFields(choice === 'keep');
      dispatch(editDraft(draft.id, { ...patchFor(draft, waiting), fields }));
    }
  }

  return { draft, change, isAsking: waiting !== null, answer };
}
