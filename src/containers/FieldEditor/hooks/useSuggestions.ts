import {
  fieldsOfBlocks,
  mainField,
  type SuggestedBlock,
  suggestedBlocks,
} from '@paraph/domain/rules/suggestedBlocks';
import type { DraftField } from '@paraph/domain/schemas/fields';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ViewerMoves } from '../../../components/pages/usePageViewer';
import type { LocalRecipient } from '../../../reducers/drafts/types';
import { useSuggestionsQuery } from '../../../reducers/pagesApi';
import type { FieldEdits } from './useFieldEdits';

export interface Suggestions {
  /** Empty while there is nothing to offer. */
  blocks: SuggestedBlock[];
  accept: (blocks: SuggestedBlock[]) => void;
  dismiss: () => void;
}

interface SuggestionNeeds {
  fileId: string;
  fields: DraftField[];
  signers: LocalRecipient[];
  edits: FieldEdits;
  viewer: ViewerMoves;
}

/** The editor never waits for these, and works the same if none come. */
export function useSuggestions({
  fileId,
  fields,
  signers,
  edits,
  viewer,
}: SuggestionNeeds): Suggestions {
  const { t } = useTranslation('editor');
  const { data } = useSuggestionsQuery(fileId);
  const [isDismissed, setDismissed] = useState(false);

  const blocks = useMemo(() => {
    const signerIds = signers.map(({ id }) => id);
    return data && !isDismissed
      ? suggestedBlocks(data.items, fields, signerIds)
      : [];
  }, [data, isDismissed, fields, signers]);

  function accept(accepted: SuggestedBlock[]): void {
    const added = edits.add(fieldsOfBlocks(accepted));
    const shown = mainField(added);
    if (shown) {
      viewer.centreBox(shown);
      AccessibilityInfo.announceForAccessibility(
        t('field.added', { count: added.length }),
      );
    }
  }

  return { blocks, accept, dismiss: () => setDismissed(true) };
}
