import { hasFinished } from '@paraph/domain/rules/signingOrder';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type { Recipient } from '@paraph/domain/schemas/recipients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlaggedPage, SIGNATURE_ROOM } from '../../../components/FlaggedPage';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { SignatureView } from '../../../components/pages/SignatureView';

interface OutcomeCardProps {
  document: DocumentDetail;
  recipient: Recipient;
}

/** Shows people their own signature, and says what happens next. */
export function OutcomeCard({
  document,
  recipient: { id, email, role },
}: OutcomeCardProps): ReactNode {
  const { t } = useTranslation('signing', { keyPrefix: 'outcome' });
  const isCompleted = document.status === 'completed';
  const othersLeft = document.recipients.filter(one => !hasFinished(one));
  const signature = document.fields.find(
    ({ recipientId, type, value }) =>
      recipientId === id && type === 'signature' && value,
  )?.value;

  return (
    <HeroCard
      picture={
        <FlaggedPage flag={isCompleted ? 'check-decagram' : 'clock-outline'}>
          {signature && typeof signature !== 'string' ? (
            <SignatureView signature={signature} size={SIGNATURE_ROOM} />
          ) : (
            <Icon name='check' size={40} colour='pen' />
          )}
        </FlaggedPage>
      }
      eyebrow={t(isCompleted ? 'allDone' : 'partDone')}
      headline={t(role === 'reviewer' ? 'approved' : 'signed')}
      body={
        othersLeft.length > 0
          ? t('waiting', { count: othersLeft.length, email })
          : t(isCompleted ? 'sealed' : 'finalising', { email })
      }
    />
  );
}
