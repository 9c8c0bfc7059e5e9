import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ZodForm } from '../hooks/useZodForm';
import { Button } from './Button';
import { FormError } from './FormError';
import { useSheetGuard } from './sheetGuard';
import { Text } from './Text';

interface SheetFormProps<Values> {
  form: ZodForm<Values>;
  intro?: string;
  submitLabel: string;
  destructive?: boolean;
  /** The fields. */
  children: ReactNode;
}

/** Lays out a form in a sheet, which asks before it drops what was typed. */
export function SheetForm<Values>({
  form,
  intro,
  submitLabel,
  destructive = false,
  children,
}: SheetFormProps<Values>): ReactNode {
  useSheetGuard(form.isDirty);
  return (
    <>
      {!!intro && (
        <Text size={14} colour='muted' className='mb-1'>
          {intro}
        </Text>
      )}
      <View className='gap-2'>{children}</View>
      <FormError message={form.failure} />
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={submitLabel}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
