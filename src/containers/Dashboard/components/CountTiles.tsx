import type { Dashboard, DashboardGroup } from '@paraph/domain/schemas/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { TextColour } from '../../../styles/tones';

const MAX_COUNT_BESIDE_ICON = 99;

const ROWS: DashboardGroup[][] = [
  ['waiting_for_me', 'waiting_for_others'],
  ['needs_attention', 'completed', 'drafts'],
];

interface TileLook {
  icon: IconName;
  colour: TextColour;
  /** Narrower than this, at the normal text size, it would break its label. */
  width: number;
}

const LOOKS: Record<DashboardGroup, TileLook> = {
  waiting_for_me: { icon: 'draw', colour: 'warning', width: 120 },
  waiting_for_others: { icon: 'clock-outline', colour: 'info', width: 120 },
  needs_attention: {
    icon: 'alert-circle-outline',
    colour: 'danger',
    width: 112,
  },
  completed: { icon: 'check-circle-outline', colour: 'success', width: 84 },
  drafts: { icon: 'file-edit-outline', colour: 'muted', width: 76 },
};

interface CountTileProps {
  group: DashboardGroup;
  count: number;
  onPress: () => void;
}

function CountTile({ group, count, onPress }: CountTileProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'documents']);
  const { fontScale } = useWindowDimensions();
  const { icon, colour, width } = LOOKS[group];
  const label = t(`documents:groups.${group}`);
  const isAlarming = group === 'needs_attention' && count > 0;

  return (
    <Touchable
      aria-label={t('count', { label, total: count })}
      onPress={onPress}
      style={{ flexBasis: width * fontScale }}
      className='grow rounded-lg border border-line bg-surface py-3 pl-3 pr-1'>
      <View className='flex-row items-center justify-between pr-2'>
        <Text
          size={26}
          weight='bold'
          numberOfLines={1}
          adjustsFontSizeToFit
          className='shrink'
          colour={isAlarming ? 'danger' : 'ink'}>
          {t('total', { total: count })}
        </Text>
        {count <= MAX_COUNT_BESIDE_ICON && (
          <Icon name={icon} size={20} colour={count > 0 ? colour : 'muted'} />
        )}
      </View>
      <Text size={12} colour='muted'>
        {label}
      </Text>
    </Touchable>
  );
}

interface CountTilesProps {
  counts: Dashboard['counts'];
  onOpen: (group: DashboardGroup) => void;
}

export function CountTiles({ counts, onOpen }: CountTilesProps): ReactNode {
  return (
    <View className='gap-2'>
      {ROWS.map(groups => (
        <View key={groups[0]} className='flex-row flex-wrap gap-2'>
          {groups.map(group => (
            <CountTile
              key={group}
              group={group}
              count={counts[group]}
              onPress={() => onOpen(group)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
