import type { TeamInvite } from '@paraph/domain/schemas/teams';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { RowText } from '../../../components/RowText';
import { showErrorToast, showToast } from '../../../components/toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRemoveInviteMutation } from '../../../reducers/teamApi';
import { formatRelative } from '../../../utils/dates';

/** An invitation that the team has sent and nobody has answered. */
export function InvitedRow({ invite }: { invite: TeamInvite }): ReactNode {
  const { t } = useTranslation('team');
  const isOnline = useIsOnline();
  const [removeInvite, removal] = useRemoveInviteMutation();
  const { id, email, role, expiresAt } = invite;

  const cancel = (): void => {
    removeInvite(id)
      .unwrap()
      .then(() => showToast(t('invited.cancelled')), showErrorToast);
  };

  return (
    <View className='flex-row items-center gap-3 p-4'>
      <IconTile icon='email-outline' />
      <RowText
        title={email}
        subtitle={t('invited.terms', {
          role: t(`roles.${role}.name`),
          when: formatRelative(expiresAt),
        })}
      />
      <IconButton
        icon='close'
        label={t('invited.cancel', { email })}
        disabled={!isOnline || removal.isLoading}
        onPress={cancel}
        className='-mx-3'
      />
    </View>
  );
}
