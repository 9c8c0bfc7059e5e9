import {
  MAX_ACCESS_CODE_LENGTH,
  MAX_PHONE_LENGTH,
  MIN_ACCESS_CODE_LENGTH,
} from '@paraph/domain/limits';
import { authTypeSchema } from '@paraph/domain/schemas/recipients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { Input } from '../../../components/Input';
import { Labelled } from '../../../components/Labelled';
import type { ZodForm } from '../../../hooks/useZodForm';
import type { RecipientValues } from '../recipientFormSchema';

interface AuthInputsProps {
  form: ZodForm<RecipientValues>;
  offersSms: boolean;
  hasAccessCode: boolean;
}

export function AuthInputs({
  form,
  offersSms,
  hasAccessCode,
}: AuthInputsProps): ReactNode {
  const { t } = useTranslation(['recipients', 'drafts']);
  const { value: chosen, error } = form.field('authType');
  const choices = authTypeSchema.options.filter(
    authType => offersSms || authType !== 'sms_otp',
  );
  const newCodeHint = t('form.accessCodeHint', {
    min: MIN_ACCESS_CODE_LENGTH,
    max: MAX_ACCESS_CODE_LENGTH,
  });

  return (
    <>
      <Labelled
        label={t('form.auth')}
        hint={t(`form.authHint.${chosen}`)}
        error={error}>
        <View
          role='radiogroup'
          aria-label={t('form.auth')}
          className='flex-row flex-wrap'>
          {choices.map(authType => (
            <ChoiceRow
              key={authType}
              title={t(`drafts:auth.${authType}`)}
              checked={authType === chosen}
              onPress={() => form.setValue('authType', authType)}
              className='w-1/2'
            />
          ))}
        </View>
      </Labelled>
      {chosen === 'access_code' && (
        <Input
          kind='verbatim'
          label={t('form.accessCode')}
          hint={hasAccessCode ? t('form.accessCodeKept') : newCodeHint}
          {...form.field('accessCode')}
        />
      )}
      <Input
        kind='phone'
        autoComplete='off'
        maxLength={MAX_PHONE_LENGTH}
        label={t('form.phone')}
        hint={t(
          chosen === 'sms_otp' ? 'form.phoneNeeded' : 'form.phoneOptional',
        )}
        {...form.field('phone')}
      />
    </>
  );
}
