import { reasonRequestSchema } from '@paraph/domain/schemas/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../hooks/useZodForm';
import { Input } from './Input';
import { Sheet } from './Sheet';
import { SheetForm } from './SheetForm';

interface ReasonFormProps {
  body: string;
  confirmLabel: string;
  /** The sheet closes when this succeeds, and shows why if it fails. */
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
}

function ReasonForm({
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: ReasonFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm({
    schema: reasonRequestSchema,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      onClose();
    },
  });

  return (
    <SheetForm form={form} intro={body} submitLabel={confirmLabel} destructive>
      <Input label={t('reason')} multiline {...form.field('reason')} />
    </SheetForm>
  );
}

interface ReasonSheetProps extends ReasonFormProps {
  visible: boolean;
  title: string;
}

/** Confirms a step that ends a request, and asks why. */
export function ReasonSheet({
  visible,
  title,
  ...form
}: ReasonSheetProps): ReactNode {
  return (
    <Sheet visible={visible} title={title} onClose={form.onClose}>
      <ReasonForm {...form} />
    </Sheet>
  );
}
