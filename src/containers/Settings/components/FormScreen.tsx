import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/FormBody';
import { FormError } from '../../../components/FormError';
import { Header } from '../../../components/Header';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Screen } from '../../../components/Screen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ZodForm } from '../../../hooks/useZodForm';

interface FormScreenProps<Values> {
  title: string;
  form: ZodForm<Values>;
  submitLabel: string;
  destructive?: boolean;
  /** The fields. */
  children: ReactNode;
}

/** A screen that is one form, which only the server can carry out. */
export function FormScreen<Values>({
  title,
  form,
  submitLabel,
  destructive = false,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Screen ground='surface'>
      <Header title={title} />
      <FormBody>{children}</FormBody>
      <ActionFooter note={isOnline ? undefined : t('offline.needsConnection')}>
        <FormError message={form.failure} />
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={submitLabel}
          busy={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.submit}
        />
      </ActionFooter>
      <LeaveGuard hasEdits={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
