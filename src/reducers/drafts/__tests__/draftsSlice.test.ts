import { draftActions, draftsReducer } from '../draftsSlice';
import { newDraft } from '../newDrafts';

it('stamps an edit later than the version before it, even on a slow clock', () => {
  const draft = newDraft('document', {});
  const version = Date.parse(draft.updatedAt);

  const { byId } = draftsReducer(
    draftsReducer(undefined, draftActions.draftAdded(draft)),
    draftActions.draftEdited({
      draftId: draft.id,
      patch: { title: 'Lease' },
      now: version - 60_000,
    }),
  );

  expect(Date.parse(byId[draft.id].updatedAt)).toBeGreaterThan(version);
});
