import { teamNameSchema } from '@paraph/domain/schemas/teams';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { NameSheet } from '../../../components/NameSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUser } from '../../../hooks/useUser';
import { useCreateTeamMutation } from '../../../reducers/teamApi';

export function NoTeam(): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'create' });
  const { emailConfirmed } = useUser();
  const isOnline = useIsOnline();
  const [createTeam] = useCreateTeamMutation();
  const [isNaming, setNaming] = useState(false);

  return (
    <>
      <EmptyState
        icon='account-group-outline'
        title={t('title')}
        body={t('body')}
        action={{
          label: t('action'),
          disabled: !isOnline || !emailConfirmed,
          onPress: () => setNaming(true),
        }}
      />
      <NameSheet
        visible={isNaming}
        title={t('name')}
        schema={teamNameSchema}
        submitLabel={t('confirm')}
        onSubmit={name => createTeam({ name }).unwrap()}
        onClose={() => setNaming(false)}
      />
    </>
  );
}
