import type { Recipient } from '@paraph/domain/schemas/recipients';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { PersonLine } from '../../../components/PersonLine';
import { Touchable } from '../../../components/Touchable';

interface RecipientChoiceProps {
  recipients: Recipient[];
  onChoose: (recipient: Recipient) => void;
}

export function RecipientChoice({
  recipients,
  onChoose,
}: RecipientChoiceProps): ReactNode {
  return recipients.map(recipient => (
    <Touchable
      key={recipient.id}
      aria-label={recipient.name}
      accessibilityHint={recipient.email}
      onPress={() => onChoose(recipient)}
      className='flex-row items-center gap-2 rounded-lg border border-line p-3'>
      <PersonLine
        name={recipient.name}
        subtitle={recipient.email}
        colourIndex={recipient.colourIndex}
      />
      <Icon name='chevron-right' size={20} colour='muted' />
    </Touchable>
  ));
}
