import { inSigningOrder, isAwaited } from '@paraph/domain/rules/signingOrder';
import { type Phase, phaseOf } from '@paraph/domain/rules/status';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type {
  Recipient,
  RecipientState,
} from '@paraph/domain/schemas/recipients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tone } from '../../styles/tones';
import type { IconName } from '../Icon';
import { PersonLine } from '../PersonLine';
import { Pill } from '../Pill';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';

type Shown =
  | RecipientState
  | NonNullable<Recipient['problem']>
  | 'never_sent'
  | 'awaits_host';

const LOOKS: Record<Shown, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'dots-horizontal' },
  never_sent: { tone: 'neutral', icon: 'minus' },
  sent: { tone: 'info', icon: 'email-outline' },
  awaits_host: { tone: 'info', icon: 'clock-outline' },
  viewed: { tone: 'info', icon: 'eye-outline' },
  signed: { tone: 'success', icon: 'check' },
  reviewed: { tone: 'success', icon: 'check' },
  declined: { tone: 'danger', icon: 'close' },
  mail_refused: { tone: 'danger', icon: 'email-alert-outline' },
  sms_failed: { tone: 'danger', icon: 'message-alert-outline' },
  locked_out: { tone: 'danger', icon: 'lock-outline' },
};

function shownState(recipient: Recipient, phase: Phase): Shown {
  const { state, role, problem } = recipient;
  const isOpen = phase === 'in_progress';
  if (problem && isAwaited(recipient)) {
    return problem;
  }
  // Nothing is mailed to a guest, who signs on the sender's phone.
  if (state === 'sent' && role === 'in_person') {
    return isOpen ? 'awaits_host' : 'never_sent';
  }
  return state === 'pending' && !isOpen ? 'never_sent' : state;
}

interface RecipientListProps {
  document: DocumentDetail;
  now: Date;
}

interface RecipientRowProps extends RecipientListProps {
  recipient: Recipient;
}

function RecipientRow({
  document,
  now,
  recipient,
}: RecipientRowProps): ReactNode {
  const { t } = useTranslation('documentDetail', { keyPrefix: 'recipients' });
  const { id, name, email, role, order, authType, declineReason } = recipient;
  const phase = phaseOf(document, now);
  const traits = [
    ...(document.enforceOrder ? [t('step', { order })] : []),
    t(`roles.${role}`),
    ...(authType === 'none' ? [] : [t(`auth.${authType}`)]),
  ];
  const shown = shownState(recipient, phase);

  return (
    <View accessible className='flex-row p-4'>
      <PersonLine
        name={name}
        title={id === document.viewer.recipientId ? t('you', { name }) : name}
        subtitle={email}
        colourIndex={recipient.colourIndex}>
        <View className='mt-2 flex-row flex-wrap items-center gap-2'>
          {phase !== 'draft' && (
            <Pill label={t(`states.${shown}`)} {...LOOKS[shown]} />
          )}
          <Text size={12} colour='muted'>
            {traits.join(' · ')}
          </Text>
        </View>
        {!!declineReason && (
          <Text size={14} className='mt-2'>
            {t('quoted', { reason: declineReason })}
          </Text>
        )}
      </PersonLine>
    </View>
  );
}

export function RecipientList({
  document,
  now,
}: RecipientListProps): ReactNode {
  const { t } = useTranslation('documentDetail');
  return (
    <RowGroup caption={t('recipients.caption')}>
      {inSigningOrder(document.recipients).map(recipient => (
        <RecipientRow
          key={recipient.id}
          document={document}
          now={now}
          recipient={recipient}
        />
      ))}
    </RowGroup>
  );
}
