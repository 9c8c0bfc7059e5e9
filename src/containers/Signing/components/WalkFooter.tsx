import { valueProblem } from '@paraph/domain/rules/fieldValues';
import {
  currentField,
  finishRequest,
  isFilled,
  nextRequiredField,
  signatureKindOf,
} from '@paraph/domain/rules/walkthroughSelectors';
import type { Field } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { useDevice } from '../../../core/device/DeviceContext';
import { toApiError } from '../../../core/http/apiError';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTask } from '../../../hooks/useTask';
import type { Act } from '../hooks/useSigningSession';
import type { WalkControls } from '../hooks/useWalk';
import { FieldPanel } from './FieldPanel';
import { WalkProgress } from './WalkProgress';

// With less room than this beside the button, the field gets a line of its own.
const MIN_PANEL_WIDTH = 150;

interface WalkFooterProps {
  act: Act;
  controls: WalkControls;
  pages: PageSize[];
}

/** The current field's control, the progress, and Next or Finish. */
export function WalkFooter({
  act,
  controls,
  pages,
}: WalkFooterProps): ReactNode {
  const { t } = useTranslation('signing');
  const { config } = useDevice();
  const isOnline = useIsOnline();
  const { fontScale } = useWindowDimensions();
  const [stuckOn, setStuckOn] = useState<Field | null>(null);
  const { walk, visit } = controls;
  const field = currentField(walk);
  const next = nextRequiredField(walk);
  const awaitsSignature =
    field && signatureKindOf(field) && !isFilled(walk, field);
  const reminder = next && next === stuckOn ? valueProblem(next, null) : null;

  /** The last empty field leads only to itself, and then says what it lacks. */
  function moveOn(): void {
    if (next) {
      setStuckOn(next === field ? next : null);
      visit(next);
    }
  }

  const finish = useTask(async () => {
    try {
      await act('sign', finishRequest(walk, config.timeZone()));
    } catch (error) {
      const { fieldId } = toApiError(error);
      walk.fields.filter(({ id }) => id === fieldId).forEach(visit);
      throw error;
    }
  });

  return (
    <ActionFooter>
      <WalkProgress controls={controls} />
      <FormError message={reminder ?? finish.failure} />
      <View className='flex-row flex-wrap items-center gap-2'>
        {field && (
          <View
            className='grow-[4]'
            style={{
              flexBasis: MIN_PANEL_WIDTH * fontScale,
              maxWidth: '100%',
            }}>
            <FieldPanel
              key={field.id}
              field={field}
              controls={controls}
              page={pages[field.page - 1]}
              onDone={moveOn}
            />
          </View>
        )}
        {next ? (
          <Button
            className='grow'
            variant={awaitsSignature ? 'secondary' : 'primary'}
            label={t('next')}
            onPress={moveOn}
          />
        ) : (
          <Button
            // No wider than Next, or a double tap on Sign here would finish.
            className='grow'
            label={t('finish')}
            disabled={!isOnline}
            busy={finish.isRunning}
            onPress={finish.run}
          />
        )}
      </View>
    </ActionFooter>
  );
}
