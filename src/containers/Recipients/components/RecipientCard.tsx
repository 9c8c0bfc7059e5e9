import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/ListCard';
import { Pill } from '../../../components/Pill';
import { useUser } from '../../../hooks/useUser';
import type { LocalRecipient } from '../../../reducers/drafts/types';

interface RecipientCardProps {
  recipient: LocalRecipient;
  showsStep: boolean;
  handle: ReactNode;
  onPress: () => void;
}

export function RecipientCard({
  recipient: { name, email, role, order, authType, colourIndex },
  showsStep,
  handle,
  onPress,
}: RecipientCardProps): ReactNode {
  const { t } = useTranslation(['recipients', 'drafts']);
  const user = useUser();
  const shownName = name || t('unnamed');

  return (
    <ListCard
      leading={<Avatar name={name} colourIndex={colourIndex} />}
      title={email === user.email ? t('you', { name: shownName }) : shownName}
      subtitle={email}
      trailing={showsStep && handle}
      onPress={onPress}>
      {showsStep && <Pill tone='warning' label={t('drafts:step', { order })} />}
      <Pill label={t(`drafts:role.${role}`)} />
      {authType !== 'none' && (
        <Pill icon='lock-outline' label={t(`drafts:auth.${authType}`)} />
      )}
    </ListCard>
  );
}
