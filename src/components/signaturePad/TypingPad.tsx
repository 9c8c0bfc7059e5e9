import { MAX_NAME_LENGTH } from '@paraph/domain/limits';
import { HANDWRITINGS } from '@paraph/domain/look/handwriting';
import type { Signature } from '@paraph/domain/schemas/signatures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Input } from '../Input';
import { SignatureChoice } from './SignatureChoice';

export type TypedSignature = Extract<Signature, { kind: 'typed' }>;

interface TypingPadProps {
  signature: TypedSignature;
  onChange: (signature: TypedSignature) => void;
}

export function TypingPad({ signature, onChange }: TypingPadProps): ReactNode {
  const { t } = useTranslation('signatures');

  return (
    <View>
      <Input
        label={t('pad.typeLabel')}
        autoCapitalize='words'
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={signature.text}
        onChangeText={text => onChange({ ...signature, text })}
      />
      <View role='radiogroup' className='gap-2'>
        {HANDWRITINGS.map(font => (
          <SignatureChoice
            key={font}
            label={t(`handwriting.${font}`)}
            signature={{ ...signature, font }}
            checked={font === signature.font}
            onPress={() => onChange({ ...signature, font })}
          />
        ))}
      </View>
    </View>
  );
}
