import type { RecentRecipient } from '@paraph/domain/schemas/lists';
import Fuse from 'fuse.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useRecentRecipientsQuery } from '../../reducers/recentRecipientsApi';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_SUGGESTIONS = 3;
const TYPING_PAUSE_MS = 250;

/** The latest people answer at once, and offline. The server knows them all. */
function useRecentPeople(typed: string): RecentRecipient[] {
  const [search] = useDebounce(typed, TYPING_PAUSE_MS);
  const latest = useRecentRecipientsQuery('').data?.items ?? [];
  const found = useRecentRecipientsQuery(search).currentData?.items;

  if (typed === '') {
    return latest;
  }
  if (found && search === typed) {
    return found;
  }
  const index = new Fuse(latest, {
    keys: ['name', 'email'],
    threshold: 0,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  return index.search(typed).map(({ item }) => item);
}

interface RecentPeopleProps {
  typed: string;
  takenEmails: string[];
  onPick: (person: RecentRecipient) => void;
}

export function RecentPeople({
  typed,
  takenEmails,
  onPick,
}: RecentPeopleProps): ReactNode {
  const { t } = useTranslation('drafts');
  const people = useRecentPeople(typed.trim())
    .filter(({ email }) => !takenEmails.includes(email))
    .slice(0, MAX_SUGGESTIONS);

  if (people.length === 0) {
    return null;
  }
  return (
    <View className='mb-3 rounded-md border border-line py-1'>
      {people.map(person => (
        <Touchable
          key={person.email}
          aria-label={t('person.suggestion', { ...person })}
          onPress={() => onPick(person)}
          className='flex-row items-center gap-3 px-3 py-1.5'>
          <Icon name='history' size={20} colour='muted' />
          <View className='flex-1'>
            <Text size={14} weight='semibold' numberOfLines={1}>
              {person.name}
            </Text>
            <Text size={12} colour='muted' numberOfLines={1}>
              {person.email}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
