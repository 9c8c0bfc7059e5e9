import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ProgressBar } from '../../../components/ProgressBar';
import { useTask } from '../../../hooks/useTask';

interface LinkOutcomeProps {
  spend: () => Promise<unknown>;
  /** Another way in, shown if the link does not work. */
  children: ReactNode;
}

/** Spends the mailed link that opened the screen. */
export function LinkOutcome({ spend, children }: LinkOutcomeProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { run, failure } = useTask(spend);
  const spendOnce = useEffectEvent(run);
  useEffect(() => spendOnce(), []);

  if (!failure) {
    return <ProgressBar label={t('checkingLink')} />;
  }
  return (
    <>
      <Banner
        tone='danger'
        title={failure}
        action={{ label: t('common:retry'), onPress: run }}
      />
      {children}
    </>
  );
}
