import type { Landing } from '@paraph/domain/rules/fieldDrags';
import { blankField } from '@paraph/domain/rules/newFields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { LocalRecipient } from '../../../reducers/drafts/types';
import { type Tool, typeOf } from '../tools';
import type { FieldEdits } from './useFieldEdits';
import type { Selection } from './useSelection';

interface ArmedTool {
  tool: Tool;
  /** Set where the editor armed it, to say why. */
  reason?: string;
}

export interface Placing {
  /** Who gets the next field. */
  signer: LocalRecipient | undefined;
  chooseSigner: (id: string) => void;
  /** What the next tap on a page will place. */
  armed: ArmedTool | null;
  arm: (armed: ArmedTool | null) => void;
  /** Never changes identity, so gestures can hold on to it. */
  place: (tool: Tool, landing: Landing) => void;
}

export function usePlacing(
  signers: LocalRecipient[],
  edits: FieldEdits,
  { select }: Selection,
): Placing {
  const { t } = useTranslation('editor');
  const [signerId, setSignerId] = useState<string | null>(null);
  const [armed, setArmed] = useState<ArmedTool | null>(null);
  const signer = signers.find(({ id }) => id === signerId) ?? signers[0];

  const place = useLatestCallback((tool: Tool, { page, box }: Landing) => {
    const ownerId = tool !== 'senderText' && signer ? signer.id : null;
    const [field] = edits.add([
      blankField(typeOf(tool), ownerId, { page, ...box }),
    ]);
    setArmed(null);
    if (field) {
      // These two are of no use until their options or their text are typed.
      select(field.id, {
        isEditing: tool === 'dropdown' || tool === 'senderText',
      });
      AccessibilityInfo.announceForAccessibility(
        t('field.added', { count: 1 }),
      );
    }
  });

  return {
    signer,
    chooseSigner: id => {
      setSignerId(id);
      setArmed(armed && { tool: armed.tool });
    },
    armed,
    arm: next => {
      setArmed(next);
      select(null);
      if (next?.reason) {
        AccessibilityInfo.announceForAccessibility(next.reason);
      }
    },
    place,
  };
}
