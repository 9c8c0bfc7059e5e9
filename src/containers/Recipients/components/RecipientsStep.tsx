import { MAX_RECIPIENTS } from '@paraph/domain/limits';
import { moveRecipient } from '@paraph/domain/rules/signingOrder';
import { TOO_MANY_RECIPIENTS } from '@paraph/domain/schemas/drafts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { DraftNotice } from '../../../components/drafts/DraftNotice';
import { DraftScreen } from '../../../components/drafts/DraftScreen';
import { ReorderList } from '../../../components/drafts/ReorderList';
import { SEND_STEPS } from '../../../components/drafts/useSendFlow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useUser } from '../../../hooks/useUser';
import { useCapabilitiesQuery } from '../../../reducers/accountApi';
import type {
  DraftPatch,
  LocalDraft,
  LocalRecipient,
} from '../../../reducers/drafts/types';
import { useRecipientEdits } from '../hooks/useRecipientEdits';
import { nextRecipient } from '../recipientEdits';
import { ListOptions } from './ListOptions';
import { ProposalSheet } from './ProposalSheet';
import { RecipientCard } from './RecipientCard';
import { RecipientForm } from './RecipientForm';

interface RecipientsStepProps {
  draft: LocalDraft;
  update: (patch: DraftPatch) => void;
  /** The recipient whose form is open. */
  openId: string | undefined;
  onOpen: (recipientId: string | undefined) => void;
  onNext: () => void;
}

export function RecipientsStep({
  draft,
  update,
  openId,
  onOpen,
  onNext,
}: RecipientsStepProps): ReactNode {
  const { t } = useTranslation(['recipients', 'drafts']);
  const { purpose, recipients } = draft;
  const user = useUser();
  const edits = useRecipientEdits(draft, update);
  const { data: capabilities } = useCapabilitiesQuery();
  const [newcomer, setNewcomer] = useState<LocalRecipient | null>(null);
  const opened = newcomer ?? recipients.find(({ id }) => id === openId);
  const isEmpty = recipients.length === 0;
  const isFull = recipients.length >= MAX_RECIPIENTS;
  const canAddMe =
    purpose === 'document' &&
    !recipients.some(({ email }) => email === user.email);

  function closeForm(): void {
    setNewcomer(null);
    onOpen(undefined);
  }

  function remove(recipient: LocalRecipient): void {
    closeForm();
    edits.remove(recipient);
  }

  return (
    <DraftScreen draft={draft} title={t(`${purpose}.title`)}>
      <ReorderList
        items={recipients}
        onMove={(from, to) =>
          update({ recipients: moveRecipient(recipients, from, to) })
        }
        header={
          <>
            <DraftNotice draft={draft} />
            <ListOptions
              draft={draft}
              onOnlyMe={edits.setOnlyMe}
              onEnforceOrder={enforceOrder => update({ enforceOrder })}
            />
          </>
        }
        renderCard={(recipient, handle) => (
          <RecipientCard
            recipient={recipient}
            showsStep={draft.enforceOrder && recipients.length > 1}
            handle={handle}
            onPress={() => onOpen(recipient.id)}
          />
        )}
        footer={
          <>
            {isEmpty && (
              <View className='items-center gap-1 px-4 py-3'>
                <Text
                  role='heading'
                  size={20}
                  weight='bold'
                  className='text-center'>
                  {t(`${purpose}.emptyTitle`)}
                </Text>
                <Text size={14} colour='muted' className='text-center'>
                  {t(`${purpose}.emptyBody`)}
                </Text>
              </View>
            )}
            <View className='flex-row flex-wrap gap-3'>
              <Button
                variant={isEmpty ? 'primary' : 'secondary'}
                icon='plus'
                label={t(`${purpose}.add`)}
                disabled={isFull}
                onPress={() => setNewcomer(nextRecipient(recipients))}
                className='grow'
              />
              {canAddMe && (
                <Button
                  variant='secondary'
                  label={t('addMe')}
                  disabled={isFull}
                  onPress={edits.addMe}
                  className='grow'
                />
              )}
            </View>
          </>
        }
      />
      <ActionFooter
        progress={{ step: 2, total: SEND_STEPS }}
        note={isFull ? TOO_MANY_RECIPIENTS : undefined}>
        <Button label={t('drafts:next')} disabled={isEmpty} onPress={onNext} />
      </ActionFooter>
      <Sheet
        visible={opened !== undefined}
        title={t(`${purpose}.${newcomer ? 'new' : 'edit'}`)}
        onClose={closeForm}>
        {opened && (
          <RecipientForm
            draft={draft}
            recipient={opened}
            offersSms={capabilities?.sms ?? opened.authType === 'sms_otp'}
            onSave={values => edits.save(opened, values).then(closeForm)}
            onRemove={newcomer ? undefined : () => remove(opened)}
          />
        )}
      </Sheet>
      <ProposalSheet
        recipients={recipients}
        fields={draft.fields}
        proposal={edits.proposal}
        onAccept={edits.acceptProposal}
        onClose={edits.dropProposal}
      />
    </DraftScreen>
  );
}
