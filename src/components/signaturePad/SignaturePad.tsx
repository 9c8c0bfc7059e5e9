import type { AdoptedSignature } from '@paraph/domain/rules/walkthrough';
import type { SavedSignature } from '@paraph/domain/schemas/signatures';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';
import { FormError } from '../FormError';
import { SegmentedControl } from '../SegmentedControl';
import { useSheetGuard } from '../sheetGuard';
import { describeSaved } from './describeSaved';
import { DrawingPad } from './DrawingPad';
import { SignatureChoice } from './SignatureChoice';
import { TypingPad } from './TypingPad';
import { type PadMode, useSignaturePad } from './useSignaturePad';

interface SignaturePadProps {
  /** What the Type tab starts with. */
  suggestedText: string;
  saved?: SavedSignature[];
  submitLabel: string;
  onSubmit: (adopted: AdoptedSignature) => unknown;
  /** Goes under a new signature, above the button. */
  children?: ReactNode;
}

/** The content of a sheet in which a person draws, types or picks a signature. */
export function SignaturePad({
  suggestedText,
  saved = [],
  submitLabel,
  onSubmit,
  children,
}: SignaturePadProps): ReactNode {
  const { t } = useTranslation('signatures');
  const pad = useSignaturePad(suggestedText, saved);
  const [problem, setProblem] = useState<string>();
  const modes: PadMode[] =
    saved.length > 0 ? ['saved', 'draw', 'type'] : ['draw', 'type'];
  useSheetGuard(pad.strokes.length > 0);

  const submit = useTask(() => {
    const reading = pad.read();
    setProblem(reading.problem);
    return reading.adopted && onSubmit(reading.adopted);
  });

  return (
    <>
      <SegmentedControl
        label={t('pad.modes')}
        options={modes.map(value => ({ value, label: t(`pad.${value}`) }))}
        value={pad.mode}
        onChange={pad.setMode}
      />
      {pad.mode === 'draw' && (
        <DrawingPad strokes={pad.strokes} onChange={pad.setStrokes} />
      )}
      {pad.mode === 'type' && (
        <TypingPad signature={pad.typed} onChange={pad.setTyped} />
      )}
      {pad.mode === 'saved' && (
        <View role='radiogroup' className='gap-2'>
          {saved.map(one => (
            <SignatureChoice
              key={one.id}
              label={describeSaved(one)}
              signature={one.signature}
              checked={one.id === pad.chosen?.id}
              onPress={() => pad.choose(one)}
            />
          ))}
        </View>
      )}
      {pad.mode !== 'saved' && children}
      <FormError message={problem ?? submit.failure} />
      <Button
        label={submitLabel}
        disabled={pad.isBlank}
        busy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
}
