import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  type ApiError,
  isWorthRetrying,
  toApiError,
} from '../../../core/http/apiError';

interface LinkOutcomeProps {
  spend: () => Promise<unknown>;
  /** Another way in, shown if the link does not work. */
  children: ReactNode;
}

/** Spends the mailed link that opened the screen. */
export function LinkOutcome({ spend, children }: LinkOutcomeProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const [failure, setFailure] = useState<ApiError | null>(null);

  function run(): void {
    setFailure(null);
    spend().catch((error: unknown) => setFailure(toApiError(error)));
  }

  const spendOnce = useEffectEvent(run);
  useEffect(() => spendOnce(), []);

  if (!failure) {
    return <ProgressBar label={t('checkingLink')} />;
  }
  return (
    <>
      <Banner
        tone='danger'
        title={failure.message}
        action={
          isWorthRetrying(failure)
            ? { label: t('common:retry'), onPress: run }
            : undefined
        }
      />
      {children}
    </>
  );
}
