import {
  type DocumentStatus,
  documentStatusSchema,
} from '@paraph/domain/schemas/documents';
import type {
  DashboardGroup,
  DocumentFilter,
} from '@paraph/domain/schemas/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { toggled } from '../../../utils/toggled';

const OPEN_GROUPS: DashboardGroup[] = [
  'waiting_for_me',
  'waiting_for_others',
  'needs_attention',
];

// The other two groups of Home are statuses, and need no chip of their own.
const STATUSES_OF_GROUP: Partial<Record<DashboardGroup, DocumentStatus[]>> = {
  completed: ['completed'],
  drafts: ['draft'],
};

interface StatusChipsProps {
  filter: DocumentFilter;
  onChange: (patch: Partial<DocumentFilter>) => void;
}

/** One group of Home, or any number of statuses. */
export function StatusChips({ filter, onChange }: StatusChipsProps): ReactNode {
  const { t } = useTranslation('documents');
  const chosen =
    (filter.group && STATUSES_OF_GROUP[filter.group]) ?? filter.statuses ?? [];
  const offered = documentStatusSchema.options.filter(
    status => status !== 'draft' || filter.scope === 'mine',
  );

  const toggleGroup = (group: DashboardGroup): void =>
    onChange({
      group: filter.group === group ? undefined : group,
      statuses: undefined,
    });

  const toggleStatus = (status: DocumentStatus): void => {
    const statuses = toggled(chosen, status);
    onChange({
      group: undefined,
      statuses: statuses.length > 0 ? statuses : undefined,
    });
  };

  return (
    <ChipGroup label={t('filter.status')}>
      {OPEN_GROUPS.map(group => (
        <Chip
          key={group}
          label={t(`groups.${group}`)}
          selected={filter.group === group}
          onPress={() => toggleGroup(group)}
        />
      ))}
      {offered.map(status => (
        <Chip
          key={status}
          label={t(`standing.${status}`)}
          selected={chosen.includes(status)}
          onPress={() => toggleStatus(status)}
        />
      ))}
    </ChipGroup>
  );
}
