import {
  type NewTeamInvite,
  newTeamInviteSchema,
} from '@paraph/domain/schemas/teams';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../../components/ActionFooter';
import { Button } from '../../../components/Button';
import { Input } from '../../../components/Input';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { showToast } from '../../../components/toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useZodForm } from '../../../hooks/useZodForm';
import { useInviteMemberMutation } from '../../../reducers/teamApi';
import { RoleChoice } from './RoleChoice';

const BLANK_INVITE: NewTeamInvite = { email: '', role: 'member' };

function InviteForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invite' });
  const [inviteMember] = useInviteMemberMutation();
  const form = useZodForm({
    schema: newTeamInviteSchema,
    initialValues: BLANK_INVITE,
    onSubmit: async invite => {
      await inviteMember(invite).unwrap();
      showToast(t('done', { email: invite.email }));
      onDone();
    },
  });

  return (
    <SheetForm form={form} submitLabel={t('confirm')}>
      <Input
        kind='email'
        autoComplete='off'
        label={t('email')}
        {...form.field('email')}
      />
      <RoleChoice
        value={form.values.role}
        onChange={role => form.setValue('role', role)}
      />
    </SheetForm>
  );
}

export function InviteFooter(): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invite' });
  const isOnline = useIsOnline();
  const [isInviting, setInviting] = useState(false);
  const close = (): void => setInviting(false);

  return (
    <ActionFooter>
      <Button
        icon='account-plus-outline'
        label={t('action')}
        disabled={!isOnline}
        onPress={() => setInviting(true)}
      />
      <Sheet visible={isInviting} title={t('action')} onClose={close}>
        <InviteForm onDone={close} />
      </Sheet>
    </ActionFooter>
  );
}
