import type { AuditAction, AuditEvent } from '@paraph/domain/schemas/audit';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../utils/dates';

const EVENTS_AT_A_TIME = 20;

const RINGS: Partial<Record<AuditAction, string>> = {
  sent: 'border-info',
  signed: 'border-success',
  reviewed: 'border-success',
  completed: 'border-success bg-success',
  declined: 'border-danger bg-danger',
  revoked: 'border-danger bg-danger',
  expired: 'border-muted bg-muted',
  locked_out: 'border-danger',
  mail_refused: 'border-danger',
};

interface EventRowProps {
  event: AuditEvent;
  isLast: boolean;
}

function EventRow({ event, isLast }: EventRowProps): ReactNode {
  const { t } = useTranslation('documentDetail');
  const origin = [event.device, event.ip].filter(Boolean).join(' · ');

  return (
    <View accessible className='flex-row gap-3'>
      <View className='top-1.5 items-center'>
        <View
          className={clsx(
            'h-2.5 w-2.5 rounded-full border-2',
            RINGS[event.action] ?? 'border-muted',
          )}
        />
        {!isLast && <View className='w-px flex-1 bg-line' />}
      </View>
      <View className={clsx('flex-1 gap-0.5', !isLast && 'pb-4')}>
        <Text size={14} weight='bold'>
          {t(`history.events.${event.action}`, { actor: event.actor })}
        </Text>
        {!!event.detail && <Text size={14}>{event.detail}</Text>}
        <Text size={12} colour='muted'>
          {formatDateTime(event.at)}
        </Text>
        {!!origin && (
          <Text size={12} colour='muted' numberOfLines={2}>
            {origin}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The audit trail as a timeline, newest first. */
export function History({ events }: { events: AuditEvent[] }): ReactNode {
  const { t } = useTranslation('documentDetail');
  const [count, setCount] = useState(EVENTS_AT_A_TIME);
  const shown = events.slice(-count).reverse();

  return (
    <RowGroup caption={t('history.caption')}>
      {shown.length > 0 && (
        <View className='p-4'>
          {shown.map((event, index) => (
            <EventRow
              key={event.id}
              event={event}
              isLast={index === shown.length - 1}
            />
          ))}
        </View>
      )}
      {events.length > count && (
        <Button
          variant='plain'
          label={t('history.earlier')}
          onPress={() => setCount(count + EVENTS_AT_A_TIME)}
        />
      )}
    </RowGroup>
  );
}
