import { type Team, teamNameSchema } from '@paraph/domain/schemas/teams';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { HeroCard } from '../../../components/HeroCard';
import { NameSheet } from '../../../components/NameSheet';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  useLeaveTeamMutation,
  useRenameTeamMutation,
} from '../../../reducers/teamApi';
import { InvitedRow } from './InvitedRow';
import { MemberRow } from './MemberRow';

interface TeamDetailsProps {
  team: Team;
  isAdmin: boolean;
}

export function TeamDetails({ team, isAdmin }: TeamDetailsProps): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const isOnline = useIsOnline();
  const [renameTeam] = useRenameTeamMutation();
  const [leaveTeam] = useLeaveTeamMutation();
  const [sheet, setSheet] = useState<'rename' | 'leave' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <HeroCard
        eyebrow={t(`plans.${team.plan}`)}
        headline={team.name}
        body={t(isAdmin ? 'about.admin' : 'about.member')}
      />
      <RowGroup caption={t('members', { count: team.members.length })}>
        {team.members.map(member => (
          <MemberRow
            key={member.id}
            member={member}
            canManage={isAdmin && isOnline}
          />
        ))}
      </RowGroup>
      <RowGroup caption={t('invited.caption')}>
        {team.invites.map(invite => (
          <InvitedRow key={invite.id} invite={invite} />
        ))}
      </RowGroup>
      <View className='mt-3'>
        <RowGroup>
          {isAdmin && (
            <Row
              icon='pencil-outline'
              title={t('rename')}
              trailing={null}
              disabled={!isOnline}
              onPress={() => setSheet('rename')}
            />
          )}
          <Row
            destructive
            icon='logout'
            title={t('leave.action')}
            trailing={null}
            disabled={!isOnline}
            onPress={() => setSheet('leave')}
          />
        </RowGroup>
      </View>
      <NameSheet
        visible={sheet === 'rename'}
        title={t('rename')}
        schema={teamNameSchema}
        initialName={team.name}
        submitLabel={t('common:save')}
        onSubmit={name => renameTeam({ name }).unwrap()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={sheet === 'leave'}
        title={t('leave.title', { name: team.name })}
        body={t(team.members.length > 1 ? 'leave.body' : 'leave.lastBody')}
        confirmLabel={t('leave.confirm')}
        destructive
        onConfirm={() => leaveTeam().unwrap()}
        onClose={closeSheet}
      />
    </>
  );
}
