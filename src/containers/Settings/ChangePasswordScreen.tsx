import { MIN_PASSWORD_LENGTH } from '@paraph/domain/limits';
import {
  type ChangePassword,
  changePasswordSchema,
} from '@paraph/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../../components/Input';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useUser } from '../../hooks/useUser';
import { useZodForm } from '../../hooks/useZodForm';
import { useChangePasswordMutation } from '../../reducers/accountApi';
import type { ScreenProps } from '../../routes/types';
import { FormScreen } from './components/FormScreen';

const firstPasswordSchema = changePasswordSchema.omit({
  currentPassword: true,
});

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'password' });
  const { hasPassword } = useUser();
  const [changePassword] = useChangePasswordMutation();
  const form = useZodForm({
    schema: hasPassword ? changePasswordSchema : firstPasswordSchema,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: async (change: ChangePassword) => {
      await changePassword(change).unwrap();
      showToast(t('saved'));
      navigation.popTo('Tabs');
    },
  });

  return (
    <FormScreen
      title={t(hasPassword ? 'change' : 'set')}
      form={form}
      submitLabel={t('submit')}>
      <Text size={14} colour='muted' className='mb-3'>
        {t(hasPassword ? 'changeIntro' : 'setIntro')}
      </Text>
      {hasPassword && (
        <Input
          kind='password'
          label={t('current')}
          {...form.field('currentPassword')}
        />
      )}
      <Input
        kind='newPassword'
        label={t('new')}
        hint={t('hint', { length: MIN_PASSWORD_LENGTH })}
        {...form.field('password')}
      />
    </FormScreen>
  );
}
