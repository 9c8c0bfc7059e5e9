import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTask } from '../../../hooks/useTask';
import { api } from '../../../reducers/api';
import { useAppDispatch } from '../../../reducers/hooks';
import { useDisclosureQuery } from '../../../reducers/signingApi';
import type { Act } from '../hooks/useSigningSession';
import { DisclosureSheet } from './DisclosureSheet';

interface ConsentFooterProps {
  act: Act;
  onConsented: () => void;
}

export function ConsentFooter({
  act,
  onConsented,
}: ConsentFooterProps): ReactNode {
  const { t } = useTranslation('signing');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const disclosure = useDisclosureQuery();
  const [isReading, setReading] = useState(false);
  const agree = useTask(async () => {
    const { version } =
      disclosure.data ?? (await disclosure.refetch().unwrap());
    await act('consent', { version }).catch((error: unknown) => {
      // The refusal may be that there is a newer disclosure to read.
      dispatch(api.util.invalidateTags(['Server']));
      throw error;
    });
    onConsented();
  });

  return (
    <ActionFooter>
      <Touchable
        accessibilityHint={t('consent.title')}
        onPress={() => setReading(true)}
        className='justify-center'>
        <Text size={14} colour='muted'>
          {t('consent.summary')}{' '}
          <Text size={14} weight='bold' className='underline'>
            {t('consent.read')}
          </Text>
        </Text>
      </Touchable>
      <FormError message={agree.failure} />
      <Button
        label={t('consent.agree')}
        disabled={!isOnline}
        busy={agree.isRunning}
        onPress={agree.run}
      />
      <DisclosureSheet visible={isReading} onClose={() => setReading(false)} />
    </ActionFooter>
  );
}
