import { isExpiringSoon, phaseOf } from '@paraph/domain/rules/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { formatRelative } from '../../../utils/dates';
import type { SectionProps } from '../types';

/** What is holding a request up, and what to do about it. */
export function AttentionBanners({ document, now }: SectionProps): ReactNode {
  const { t } = useTranslation(['documentDetail', 'documents']);
  const { attention, expiresAt, recipients } = document;
  if (phaseOf(document, now) === 'expired') {
    return null;
  }

  return (
    <>
      {expiresAt !== null && isExpiringSoon(document, now) && (
        <Banner
          tone='danger'
          icon='clock-alert-outline'
          title={t('documents:attention.expiring', {
            when: formatRelative(expiresAt),
          })}
          body={t('attention.expiring')}
        />
      )}
      {recipients.map(
        ({ id, name, email, problem }) =>
          problem &&
          attention.includes(problem) && (
            <Banner
              key={id}
              tone='danger'
              title={t(`documents:attention.${problem}`)}
              body={t(`attention.${problem}`, { name, email })}
            />
          ),
      )}
      {attention.includes('seal_failing') && (
        <Banner
          tone='warning'
          title={t('documents:attention.seal_failing')}
          body={t('attention.seal_failing')}
        />
      )}
    </>
  );
}
