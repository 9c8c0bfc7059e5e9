import {
  type TeamMember,
  teamRoleChangeSchema,
} from '@paraph/domain/schemas/teams';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { PersonLine } from '../../../components/PersonLine';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { useUser } from '../../../hooks/useUser';
import { useZodForm } from '../../../hooks/useZodForm';
import {
  useChangeRoleMutation,
  useRemoveMemberMutation,
} from '../../../reducers/teamApi';
import { RoleChoice } from './RoleChoice';

interface RoleFormProps {
  member: TeamMember;
  onDone: () => void;
}

function RoleForm({ member, onDone }: RoleFormProps): ReactNode {
  const { t } = useTranslation('team');
  const [changeRole] = useChangeRoleMutation();
  const form = useZodForm({
    schema: teamRoleChangeSchema,
    initialValues: { role: member.role },
    onSubmit: async ({ role }) => {
      await changeRole({ id: member.id, role }).unwrap();
      onDone();
    },
  });

  return (
    <SheetForm form={form} submitLabel={t('member.saveRole')}>
      <RoleChoice
        value={form.values.role}
        onChange={role => form.setValue('role', role)}
      />
    </SheetForm>
  );
}

interface MemberRowProps {
  member: TeamMember;
  canManage: boolean;
}

export function MemberRow({ member, canManage }: MemberRowProps): ReactNode {
  const { t } = useTranslation('team');
  const isUser = useUser().id === member.id;
  const [removeMember] = useRemoveMemberMutation();
  const [sheet, setSheet] = useState<'manage' | 'remove' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { name } = member;

  return (
    <View className='flex-row items-center p-4'>
      <PersonLine
        name={name}
        title={isUser ? t('member.you', { name }) : name}
        subtitle={member.email}>
        {member.role === 'admin' && (
          <View className='mt-1.5 flex-row'>
            <Pill tone='info' label={t('roles.admin.name')} />
          </View>
        )}
      </PersonLine>
      {canManage && (
        <IconButton
          icon='dots-vertical'
          label={t('member.manage', { name })}
          onPress={() => setSheet('manage')}
          className='-mr-3'
        />
      )}
      <Sheet visible={sheet === 'manage'} title={name} onClose={closeSheet}>
        <RoleForm member={member} onDone={closeSheet} />
        {!isUser && (
          <Button
            variant='secondary'
            label={t('member.remove')}
            onPress={() => setSheet('remove')}
          />
        )}
      </Sheet>
      <ConfirmSheet
        visible={sheet === 'remove'}
        title={t('member.removeTitle', { name })}
        body={t('member.removeBody')}
        confirmLabel={t('member.removeConfirm')}
        destructive
        onConfirm={() => removeMember(member.id).unwrap()}
        onClose={closeSheet}
      />
    </View>
  );
}
