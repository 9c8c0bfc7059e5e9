import { newApiKeySchema } from '@paraph/domain/schemas/integrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../../../components/Input';
import { SheetForm } from '../../../components/SheetForm';
import { useZodForm } from '../../../hooks/useZodForm';
import { useCreateApiKeyMutation } from '../../../reducers/integrationsApi';
import type { CreateFormProps } from './CreateFooter';

export function ApiKeyForm({ onCreated }: CreateFormProps): ReactNode {
  const { t } = useTranslation(['integrations', 'common']);
  const [createApiKey] = useCreateApiKeyMutation();
  const form = useZodForm({
    schema: newApiKeySchema,
    initialValues: { name: '' },
    onSubmit: async named => {
      const { key } = await createApiKey(named).unwrap();
      onCreated(key);
    },
  });

  return (
    <SheetForm form={form} submitLabel={t('keys.confirm')}>
      <Input
        label={t('common:name')}
        hint={t('keys.nameHint')}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
    </SheetForm>
  );
}
