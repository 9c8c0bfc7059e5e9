import { MAX_NAME_LENGTH } from '@paraph/domain/limits';
import { recipientRoleSchema } from '@paraph/domain/schemas/recipients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { PersonInputs } from '../../../components/drafts/PersonInputs';
import { Input } from '../../../components/Input';
import { Labelled } from '../../../components/Labelled';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetForm } from '../../../components/SheetForm';
import { SwitchRow } from '../../../components/SwitchRow';
import { useZodForm } from '../../../hooks/useZodForm';
import type {
  LocalDraft,
  LocalRecipient,
} from '../../../reducers/drafts/types';
import { withRecipient } from '../recipientEdits';
import {
  personFormSchema,
  type RecipientValues,
  roleFormSchema,
} from '../recipientFormSchema';
import { AuthInputs } from './AuthInputs';

interface RecipientFormProps {
  draft: LocalDraft;
  recipient: LocalRecipient;
  offersSms: boolean;
  onSave: (values: RecipientValues) => Promise<void>;
  /** Left out for someone who is not on the list yet. */
  onRemove?: () => void;
}

export function RecipientForm({
  draft: { purpose, recipients, enforceOrder },
  recipient,
  offersSms,
  onSave,
  onRemove,
}: RecipientFormProps): ReactNode {
  const { t } = useTranslation(['recipients', 'drafts', 'common']);
  const isPerson = purpose === 'document';
  const others = recipients.filter(({ id }) => id !== recipient.id);
  const list = withRecipient(recipients, recipient);
  const previous = list[list.indexOf(recipient) - 1];

  const form = useZodForm({
    schema: isPerson
      ? personFormSchema(recipient, others, { sms: offersSms })
      : roleFormSchema,
    initialValues: {
      name: recipient.name,
      email: recipient.email,
      phone: recipient.phone ?? '',
      role: recipient.role,
      authType: recipient.authType,
      accessCode: '',
      sameStep: previous?.order === recipient.order,
    },
    onSubmit: onSave,
  });

  return (
    <>
      <SheetForm form={form} submitLabel={t('common:save')}>
        {isPerson ? (
          <PersonInputs
            name={form.field('name')}
            email={form.field('email')}
            takenEmails={others.map(({ email }) => email)}
            autoFocus={!onRemove}
            onPick={({ name, email, phone }) =>
              form.setValues({ name, email, phone: phone ?? '' })
            }
          />
        ) : (
          <View className='mb-2'>
            <Input
              kind='name'
              label={t('form.roleName')}
              hint={t('form.roleNameHint')}
              maxLength={MAX_NAME_LENGTH}
              autoFocus={!onRemove}
              {...form.field('name')}
            />
          </View>
        )}
        <View className='gap-4'>
          <Labelled
            label={t('form.role')}
            hint={t(`form.roleHint.${form.values.role}`)}>
            <SegmentedControl
              label={t('form.role')}
              options={recipientRoleSchema.options.map(value => ({
                value,
                label: t(`drafts:role.${value}`),
              }))}
              value={form.values.role}
              onChange={role => form.setValue('role', role)}
            />
          </Labelled>
          {isPerson && (
            <AuthInputs
              form={form}
              offersSms={offersSms}
              hasAccessCode={recipient.hasAccessCode}
            />
          )}
          {enforceOrder && previous && (
            <SwitchRow
              title={t('form.sameStep')}
              subtitle={t('form.sameStepHint', { name: previous.name })}
              value={form.values.sameStep}
              onChange={sameStep => form.setValue('sameStep', sameStep)}
              className='py-1'
            />
          )}
        </View>
      </SheetForm>
      {onRemove && (
        <Button
          variant='plain'
          icon='trash-can-outline'
          label={t(`${purpose}.remove`)}
          onPress={onRemove}
        />
      )}
    </>
  );
}
