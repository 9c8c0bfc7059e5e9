import { profileChangeSchema } from '@paraph/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../../components/Input';
import { showToast } from '../../components/toast';
import { useUser } from '../../hooks/useUser';
import { useZodForm } from '../../hooks/useZodForm';
import { useChangeProfileMutation } from '../../reducers/accountApi';
import type { ScreenProps } from '../../routes/types';
import { FormScreen } from './components/FormScreen';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const user = useUser();
  const [changeProfile] = useChangeProfileMutation();
  const form = useZodForm({
    schema: profileChangeSchema.required({ name: true }),
    initialValues: { name: user.name },
    onSubmit: async change => {
      await changeProfile(change).unwrap();
      showToast(t('profile.saved'));
      navigation.popTo('Tabs');
    },
  });

  return (
    <FormScreen
      title={t('screens.Profile')}
      form={form}
      submitLabel={t('common:save')}>
      <Input
        kind='name'
        autoComplete='name'
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        {...form.field('name')}
      />
      <Input
        label={t('profile.email')}
        hint={t('profile.emailHint')}
        value={user.email}
        editable={false}
      />
    </FormScreen>
  );
}
