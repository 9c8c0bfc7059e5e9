import { canBeReassigned } from '@paraph/domain/rules/parties';
import {
  type DocumentDetail,
  type Reassign,
  reassignSchema,
} from '@paraph/domain/schemas/documents';
import {
  accessCodeSchema,
  type AuthType,
  phoneSchema,
  type Recipient,
} from '@paraph/domain/schemas/recipients';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { Input } from '../../../components/Input';
import { SheetForm } from '../../../components/SheetForm';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useZodForm } from '../../../hooks/useZodForm';
import { useReassignMutation } from '../../../reducers/documentsApi';
import { RecipientChoice } from './RecipientChoice';

const personOnly = reassignSchema.omit({ phone: true, accessCode: true });

// The way of authenticating stays, so it decides what else must be given.
const SCHEMAS: Record<AuthType, ZodType<Reassign>> = {
  none: personOnly,
  email_otp: personOnly,
  sms_otp: personOnly.extend({ phone: phoneSchema }),
  access_code: personOnly.extend({ accessCode: accessCodeSchema }),
};

interface ReassignFormProps {
  documentId: string;
  recipient: Recipient;
  onDone: () => void;
}

function ReassignForm({
  documentId,
  recipient,
  onDone,
}: ReassignFormProps): ReactNode {
  const { t } = useTranslation(['documentDetail', 'common']);
  const [reassign] = useReassignMutation();
  const form = useZodForm({
    schema: SCHEMAS[recipient.authType],
    initialValues: {
      recipientId: recipient.id,
      name: '',
      email: '',
      phone: '',
      accessCode: '',
      reason: '',
    },
    onSubmit: async successor => {
      await reassign({ documentId, ...successor }).unwrap();
      showToast(t('reassign.done', { name: successor.name }));
      onDone();
    },
  });

  return (
    <SheetForm
      form={form}
      intro={t('reassign.intro', {
        name: recipient.name,
        email: recipient.email,
      })}
      submitLabel={t('reassign.confirm')}>
      <Input kind='name' label={t('reassign.name')} {...form.field('name')} />
      <Input
        kind='email'
        autoComplete='off'
        label={t('reassign.email')}
        {...form.field('email')}
      />
      {recipient.authType === 'sms_otp' && (
        <Input
          kind='phone'
          autoComplete='off'
          label={t('reassign.phone')}
          hint={t('reassign.phoneHint')}
          {...form.field('phone')}
        />
      )}
      {recipient.authType === 'access_code' && (
        <Input
          kind='verbatim'
          label={t('reassign.accessCode')}
          hint={t('reassign.accessCodeHint')}
          {...form.field('accessCode')}
        />
      )}
      <Input multiline label={t('common:reason')} {...form.field('reason')} />
    </SheetForm>
  );
}

interface ReassignStepsProps {
  document: DocumentDetail;
  onDone: () => void;
}

/** Asks whom to replace, unless only one can be, and then by whom. */
export function ReassignSteps({
  document,
  onDone,
}: ReassignStepsProps): ReactNode {
  const { t } = useTranslation('documentDetail');
  const candidates = document.recipients.filter(canBeReassigned);
  const [chosen, setChosen] = useState(
    candidates.length === 1 ? candidates[0] : undefined,
  );

  if (chosen) {
    return (
      <ReassignForm
        documentId={document.id}
        recipient={chosen}
        onDone={onDone}
      />
    );
  }
  return (
    <>
      <Text size={14} colour='muted'>
        {t('reassign.whom')}
      </Text>
      <RecipientChoice recipients={candidates} onChoose={setChosen} />
    </>
  );
}
