import { landNewField } from '@paraph/domain/rules/fieldDrags';
import type { Point } from '@paraph/domain/rules/fieldGeometry';
import { type Scene, tappedFieldId } from '@paraph/domain/rules/fieldGrips';
import { groupByPage } from '@paraph/domain/rules/groupByPage';
import {
  placementProblems,
  type SendProblem,
} from '@paraph/domain/rules/sendProblems';
import type { Box, DraftField } from '@paraph/domain/schemas/fields';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { readCamera } from '../../../components/pages/cameraRig';
import {
  type PageViewer,
  usePageViewer,
} from '../../../components/pages/usePageViewer';
import { showToast } from '../../../components/toast';
import type {
  DraftPatch,
  LocalDraft,
  LocalRecipient,
} from '../../../reducers/drafts/types';
import { signersOf } from '../signers';
import { type Tool, toolOf, typeOf } from '../tools';
import { type FieldDrags, useFieldDrags } from './useFieldDrags';
import { type FieldEdits, useFieldEdits } from './useFieldEdits';
import { type Placing, usePlacing } from './usePlacing';
import { type Selection, useSelection } from './useSelection';
import { type Suggestions, useSuggestions } from './useSuggestions';

// Lets the foot of the last page scroll clear of the notice that floats there.
const NOTICE_ROOM = 76;

export type EditorFocus = Pick<SendProblem, 'recipientId' | 'fieldId'>;

export interface Editor {
  draft: LocalDraft;
  basePath: string;
  signers: LocalRecipient[];
  fieldsByPage: Map<number, DraftField[]>;
  /** What is wrong with the fields, which would stop the draft being sent. */
  problems: SendProblem[];
  viewer: PageViewer;
  edits: FieldEdits;
  selection: Selection;
  placing: Placing;
  drags: FieldDrags;
  suggestions: Suggestions;
  onTap: (at: Point) => void;
  placeInMiddle: (tool: Tool) => void;
  /** Leads to a field that needs fixing, or to a signer's missing signature. */
  pointOut: (focus: EditorFocus) => void;
}

export function useEditor(
  draft: LocalDraft,
  fileId: string,
  update: (patch: DraftPatch) => void,
): Editor {
  const { fields, pages, recipients, purpose } = draft;
  const signers = useMemo(() => signersOf(recipients), [recipients]);
  const fieldsByPage = useMemo(() => groupByPage(fields), [fields]);
  const problems = useMemo(
    () =>
      placementProblems({
        recipients,
        pageCount: pages.length,
        // A template may leave the sender's text to be typed at each use.
        fields: fields.filter(
          field => purpose === 'document' || toolOf(field) !== 'senderText',
        ),
      }),
    [fields, recipients, pages, purpose],
  );
  const viewer = usePageViewer(pages, NOTICE_ROOM);
  const edits = useFieldEdits(fields, edited => update({ fields: edited }));
  const selection = useSelection(draft, edits, viewer);
  const placing = usePlacing(signers, edits, selection);
  const suggestions = useSuggestions({
    fileId,
    fields,
    signers,
    edits,
    viewer,
  });
  const drags = useFieldDrags({
    viewer,
    fields,
    selectedId: selection.field?.id ?? null,
    onDrop: useLatestCallback((fieldId: string, box: Box) => {
      edits.change(fieldId, box);
      selection.select(fieldId);
    }),
  });

  function readScene(): Scene {
    return { column: viewer.column, camera: readCamera(viewer.rig), fields };
  }

  function placeAt(tool: Tool, at: Point): void {
    const landing = landNewField(readScene(), typeOf(tool), at);
    if (landing) {
      placing.place(tool, landing);
    }
  }

  function placeInMiddle(tool: Tool): void {
    const { width, height } = viewer.column.viewport;
    placeAt(tool, { x: width / 2, y: height / 2 });
  }

  const onTap = useLatestCallback((at: Point) =>
    placing.armed
      ? placeAt(placing.armed.tool, at)
      : selection.select(tappedFieldId(readScene(), at)),
  );

  const pointOut = useLatestCallback(
    ({ recipientId, fieldId }: EditorFocus) => {
      const field = fields.find(({ id }) => id === fieldId);
      const problem = problems.find(
        found => found.fieldId === fieldId && found.recipientId === recipientId,
      );
      if (field) {
        viewer.showBox(field);
        selection.select(field.id);
        if (problem) {
          showToast(problem.message, 'danger');
        }
      } else if (recipientId) {
        placing.chooseSigner(recipientId);
        placing.arm(
          problem ? { tool: 'signature', reason: problem.message } : null,
        );
      }
    },
  );

  return {
    draft,
    basePath: `/files/${fileId}`,
    signers,
    fieldsByPage,
    problems,
    viewer,
    edits,
    selection,
    placing,
    drags,
    suggestions,
    onTap,
    placeInMiddle,
    pointOut,
  };
}
