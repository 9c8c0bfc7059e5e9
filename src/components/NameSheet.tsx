import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { useZodForm } from '../hooks/useZodForm';
import { Input } from './Input';
import { Sheet } from './Sheet';
import { SheetForm } from './SheetForm';

interface NameFormProps {
  schema: ZodType<{ name: string }>;
  initialName?: string;
  intro?: string;
  submitLabel: string;
  /** The sheet closes when this succeeds, and shows why if it fails. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

function NameForm({
  schema,
  initialName = '',
  intro,
  submitLabel,
  onSubmit,
  onClose,
}: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm({
    schema,
    initialValues: { name: initialName },
    onSubmit: async ({ name }) => {
      await onSubmit(name);
      onClose();
    },
  });

  return (
    <SheetForm form={form} intro={intro} submitLabel={submitLabel}>
      <Input
        label={t('name')}
        enterKeyHint='done'
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
    </SheetForm>
  );
}

interface NameSheetProps extends NameFormProps {
  visible: boolean;
  title: string;
}

/** Asks what something is to be called. */
export function NameSheet({
  visible,
  title,
  ...form
}: NameSheetProps): ReactNode {
  return (
    <Sheet visible={visible} title={title} onClose={form.onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}
