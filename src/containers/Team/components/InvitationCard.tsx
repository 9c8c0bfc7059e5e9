import type { TeamInvite } from '@paraph/domain/schemas/teams';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { HeroCard } from '../../../components/HeroCard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTask } from '../../../hooks/useTask';
import {
  useAcceptInviteMutation,
  useRemoveInviteMutation,
} from '../../../reducers/teamApi';

/** An invitation that is addressed to the user. */
export function InvitationCard({ invite }: { invite: TeamInvite }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invitation' });
  const isOnline = useIsOnline();
  const [acceptInvite] = useAcceptInviteMutation();
  const [removeInvite] = useRemoveInviteMutation();
  const accept = useTask(() => acceptInvite(invite.id).unwrap());
  const decline = useTask(() => removeInvite(invite.id).unwrap());

  return (
    <HeroCard
      eyebrow={t('eyebrow')}
      headline={invite.teamName}
      body={t(invite.role, { name: invite.invitedBy })}>
      <FormError message={accept.failure ?? decline.failure} />
      <View className='flex-row flex-wrap gap-2'>
        <Button
          label={t('accept')}
          busy={accept.isRunning}
          disabled={!isOnline}
          onPress={accept.run}
          className='grow-[3]'
        />
        <Button
          variant='secondary'
          label={t('decline')}
          busy={decline.isRunning}
          disabled={!isOnline}
          onPress={decline.run}
          className='grow'
        />
      </View>
    </HeroCard>
  );
}
