import {
  newWebhookSchema,
  webhookEventSchema,
} from '@paraph/domain/schemas/integrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormError } from '../../../components/FormError';
import { Input } from '../../../components/Input';
import { SheetForm } from '../../../components/SheetForm';
import { useZodForm } from '../../../hooks/useZodForm';
import { useCreateWebhookMutation } from '../../../reducers/integrationsApi';
import { toggled } from '../../../utils/toggled';
import type { CreateFormProps } from './CreateFooter';

export function WebhookForm({ onCreated }: CreateFormProps): ReactNode {
  const { t } = useTranslation('integrations');
  const [createWebhook] = useCreateWebhookMutation();
  const form = useZodForm({
    schema: newWebhookSchema,
    initialValues: { url: '', events: webhookEventSchema.options },
    onSubmit: async webhook => {
      const { secret } = await createWebhook(webhook).unwrap();
      onCreated(secret);
    },
  });
  const { events } = form.values;

  return (
    <SheetForm form={form} submitLabel={t('webhooks.confirm')}>
      <Input
        kind='url'
        label={t('webhooks.address')}
        placeholder={t('webhooks.addressExample')}
        {...form.field('url')}
      />
      <ChipGroup label={t('webhooks.events')}>
        {webhookEventSchema.options.map(event => (
          <Chip
            key={event}
            label={t(`events.${event}`)}
            selected={events.includes(event)}
            onPress={() => form.setValue('events', toggled(events, event))}
          />
        ))}
      </ChipGroup>
      <FormError message={form.field('events').error} />
    </SheetForm>
  );
}
