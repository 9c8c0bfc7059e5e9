import { isSelfSigned } from '@paraph/domain/rules/parties';
import { phaseOf } from '@paraph/domain/rules/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatDateTime } from '../../../utils/dates';
import type { SectionProps } from '../types';

export function Facts({ document, now }: SectionProps): ReactNode {
  const { t } = useTranslation('documentDetail', { keyPrefix: 'facts' });
  const { sender, expiresAt, reminderEveryDays, alertDaysBefore } = document;
  const phase = phaseOf(document, now);
  const isChased =
    phase === 'in_progress' &&
    document.viewer.isOwner &&
    !isSelfSigned(document);

  const timeRow = (label: string, time: string | null): ReactNode =>
    time !== null && <DetailRow label={label} value={formatDateTime(time)} />;

  return (
    <RowGroup caption={t('caption')}>
      <DetailRow
        label={t('sender')}
        value={`${sender.name}\n${sender.email}`}
      />
      {timeRow(t('created'), document.createdAt)}
      {timeRow(t('sent'), document.sentAt)}
      {timeRow(t('completed'), document.completedAt)}
      {(phase === 'in_progress' || phase === 'expired') &&
        timeRow(t('expiry'), expiresAt)}
      {isChased && (
        <DetailRow
          label={t('alert')}
          value={
            alertDaysBefore
              ? t('daysBefore', { count: alertDaysBefore })
              : t('off')
          }
        />
      )}
      {isChased && (
        <DetailRow
          label={t('reminders')}
          value={
            reminderEveryDays
              ? t('every', { count: reminderEveryDays })
              : t('off')
          }
        />
      )}
      {document.recipients.length > 1 && (
        <DetailRow
          label={t('order')}
          value={t(document.enforceOrder ? 'inOrder' : 'anyOrder')}
        />
      )}
      <DetailRow label={t('pages')} value={String(document.pageCount)} />
      <DetailRow label={t('id')} value={document.id} />
    </RowGroup>
  );
}
