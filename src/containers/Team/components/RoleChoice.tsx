import { type TeamRole, teamRoleSchema } from '@paraph/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../../components/ChoiceRow';

interface RoleChoiceProps {
  value: TeamRole;
  onChange: (role: TeamRole) => void;
}

export function RoleChoice({ value, onChange }: RoleChoiceProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'roles' });
  return (
    <View role='radiogroup' aria-label={t('label')}>
      {teamRoleSchema.options.map(role => (
        <ChoiceRow
          key={role}
          title={t(`${role}.name`)}
          subtitle={t(`${role}.about`)}
          checked={value === role}
          onPress={() => onChange(role)}
          className='py-2'
        />
      ))}
    </View>
  );
}
