import type { AdoptedSignature } from '@paraph/domain/rules/walkthrough';
import type { SavedSignature } from '@paraph/domain/schemas/signatures';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';
import { FormError } from '../FormError';
import { SegmentedControl } from '../SegmentedControl';
import { useSheetGuard } from '../sheetGuard';
import { describeSaved } from './describeSaved';
import { DrawingPad, DrawingTools } from './DrawingPad';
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
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const [problem, setProblem] = useState<string>();
  const modes: PadMode[] =
    saved.length > 0 ? ['saved', 'draw', 'type'] : ['draw', 'type'];
  useSheetGuard(pad.strokes.length > 0);

  const submit = useTask(() => {
    const reading = pad.read();
    setProblem(reading.problem);
    return reading.adopted && onSubmit(reading.adopted);
  });

  const modeChoice = (
    <SegmentedControl
      label={t('pad.modes')}
      options={modes.map(value => ({ value, label: t(`pad.${value}`) }))}
      value={pad.mode}
      onChange={pad.setMode}
    />
  );

  // On its side a phone has height for the pad only, so the rest goes beside it.
  return (
    <View className={clsx(isSideways && 'flex-row gap-4')}>
      <View className={isSideways ? 'flex-1' : 'gap-3'}>
        {!isSideways && modeChoice}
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
      </View>
      <View className={clsx('gap-1', isSideways && 'w-52')}>
        {isSideways && modeChoice}
        {pad.mode === 'draw' ? (
          <DrawingTools strokes={pad.strokes} onChange={pad.setStrokes} />
        ) : (
          <View className='h-2' />
        )}
        {pad.mode !== 'saved' && children}
        <FormError message={problem ?? submit.failure} />
        <Button
          label={submitLabel}
          disabled={pad.isBlank}
          busy={submit.isRunning}
          onPress={submit.run}
          className='mt-1'
        />
      </View>
    </View>
  );
}
