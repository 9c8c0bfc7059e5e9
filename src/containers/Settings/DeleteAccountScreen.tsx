import {
  type DeleteAccount,
  deleteAccountSchema,
} from '@paraph/domain/schemas/accounts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { Input } from '../../components/Input';
import { RowText } from '../../components/RowText';
import { showToast } from '../../components/toast';
import { useUser } from '../../hooks/useUser';
import { useZodForm } from '../../hooks/useZodForm';
import { useDeleteAccountMutation } from '../../reducers/accountApi';
import { FormScreen } from './components/FormScreen';

const CONSEQUENCES = [
  { name: 'revoked', icon: 'cancel', tone: 'danger' },
  { name: 'erased', icon: 'trash-can-outline', tone: 'danger' },
  { name: 'kept', icon: 'file-check-outline', tone: 'neutral' },
] as const;

const withoutPasswordSchema = deleteAccountSchema.omit({ password: true });

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'delete' });
  const { email, hasPassword } = useUser();
  const [deleteAccount] = useDeleteAccountMutation();
  const [proof, setProof] = useState<DeleteAccount | null>(null);
  const form = useZodForm({
    schema: hasPassword ? deleteAccountSchema : withoutPasswordSchema,
    initialValues: { password: '' },
    onSubmit: (given: DeleteAccount) => setProof(given),
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('submit')}
      destructive>
      {CONSEQUENCES.map(({ name, icon, tone }) => (
        <View key={name} accessible className='mb-3 flex-row gap-3'>
          <IconTile icon={icon} tone={tone} />
          <RowText title={t(`${name}.title`)} subtitle={t(`${name}.body`)} />
        </View>
      ))}
      {hasPassword && (
        <Input
          kind='password'
          label={t('password')}
          {...form.field('password')}
        />
      )}
      <ConfirmSheet
        visible={proof !== null}
        title={t('confirmTitle')}
        body={t('confirmBody', { email })}
        confirmLabel={t('confirm')}
        destructive
        onClose={() => setProof(null)}
        onConfirm={async () => {
          await deleteAccount({ ...proof }).unwrap();
          showToast(t('done'));
        }}
      />
    </FormScreen>
  );
}
