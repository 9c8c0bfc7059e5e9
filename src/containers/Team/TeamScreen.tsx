import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmEmailBanner } from '../../components/ConfirmEmailBanner';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useUser } from '../../hooks/useUser';
import { useTeamQuery } from '../../reducers/teamApi';
import { InvitationCard } from './components/InvitationCard';
import { InviteFooter } from './components/InviteFooter';
import { NoTeam } from './components/NoTeam';
import { TeamDetails } from './components/TeamDetails';

export function TeamScreen(): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const user = useUser();
  const query = useTeamQuery();
  const isAdmin =
    query.data?.team?.members.find(({ id }) => id === user.id)?.role ===
    'admin';

  return (
    <Screen>
      <Header title={t('title')} />
      <OfflineBanner note={t('common:offline.noChanges')} />
      <Loaded query={query}>
        {({ team, invites }) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <ConfirmEmailBanner why={t('confirmEmail')} />
              {invites.map(invite => (
                <InvitationCard key={invite.id} invite={invite} />
              ))}
              {team ? (
                <TeamDetails team={team} isAdmin={isAdmin} />
              ) : (
                <NoTeam />
              )}
            </ScrollBody>
            {isAdmin && <InviteFooter />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
