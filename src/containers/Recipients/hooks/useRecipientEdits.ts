import {
  renumber,
  setSameStepAsPrevious,
} from '@paraph/domain/rules/signingOrder';
import { useState } from 'react';

import { useUser } from '../../../hooks/useUser';
import { keepCodes } from '../../../reducers/drafts/accessCodes';
import type {
  DraftPatch,
  LocalDraft,
  LocalRecipient,
} from '../../../reducers/drafts/types';
import { useAppDispatch } from '../../../reducers/hooks';
import {
  nextRecipient,
  orphanedFields,
  settleFields,
  withRecipient,
} from '../recipientEdits';
import { type RecipientValues, withValues } from '../recipientFormSchema';

interface RecipientEdits {
  save: (recipient: LocalRecipient, values: RecipientValues) => Promise<void>;
  remove: (recipient: LocalRecipient) => void;
  addMe: () => void;
  setOnlyMe: (onlyMe: boolean) => void;
  /** A list that would lose fields or people, so it waits for an answer. */
  proposal: LocalRecipient[] | null;
  acceptProposal: (heirId: string | null) => void;
  dropProposal: () => void;
}

export function useRecipientEdits(
  { id: draftId, recipients, fields }: LocalDraft,
  update: (patch: DraftPatch) => void,
): RecipientEdits {
  const dispatch = useAppDispatch();
  const { name, email } = useUser();
  const [proposal, setProposal] = useState<LocalRecipient[] | null>(null);

  function changeOrAsk(next: LocalRecipient[]): void {
    if (orphanedFields(fields, next).length > 0) {
      setProposal(next);
    } else {
      update({ recipients: next });
    }
  }

  async function save(
    recipient: LocalRecipient,
    values: RecipientValues,
  ): Promise<void> {
    const saved = withValues(recipient, values);
    if (saved.hasAccessCode && values.accessCode !== '') {
      await dispatch(keepCodes(draftId, { [saved.id]: values.accessCode }));
    }

    function listWith(person: LocalRecipient): LocalRecipient[] {
      const list = withRecipient(recipients, person);
      return setSameStepAsPrevious(list, list.indexOf(person), values.sameStep);
    }
    // Only a new role can cost fields, so what was typed does not wait for it.
    update({ recipients: listWith({ ...saved, role: recipient.role }) });
    if (saved.role !== recipient.role) {
      changeOrAsk(listWith(saved));
    }
  }

  function me(): LocalRecipient {
    return (
      recipients.find(recipient => recipient.email === email) ??
      nextRecipient(recipients, { name, email })
    );
  }

  function setOnlyMe(onlyMe: boolean): void {
    const next: LocalRecipient[] = onlyMe
      ? [{ ...me(), role: 'signer', order: 1 }]
      : [];
    if (recipients.some(recipient => recipient.email !== email)) {
      setProposal(next);
    } else {
      changeOrAsk(next);
    }
  }

  function acceptProposal(heirId: string | null): void {
    if (proposal) {
      update({
        recipients: proposal,
        fields: settleFields(fields, proposal, heirId),
      });
      setProposal(null);
    }
  }

  return {
    save,
    remove: ({ id }) =>
      changeOrAsk(renumber(recipients.filter(other => other.id !== id))),
    addMe: () => update({ recipients: withRecipient(recipients, me()) }),
    setOnlyMe,
    proposal,
    acceptProposal,
    dropProposal: () => setProposal(null),
  };
}
