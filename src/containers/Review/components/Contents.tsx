import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { FileRow } from '../../../components/drafts/FileRow';
import { useSendFlow } from '../../../components/drafts/useSendFlow';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type {
  LocalDraft,
  LocalRecipient,
} from '../../../reducers/drafts/types';

interface ContentRowProps {
  leading: ReactNode;
  title: string;
  lines: string[];
  onPress: () => void;
}

function ContentRow({
  leading,
  title,
  lines,
  onPress,
}: ContentRowProps): ReactNode {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={lines.join(', ')}
      onPress={onPress}
      className='flex-row items-center gap-3 px-4 py-3'>
      {leading}
      <View className='flex-1'>
        <Text weight='semibold'>{title}</Text>
        {lines.map(line => (
          <Text key={line} size={14} colour='muted'>
            {line}
          </Text>
        ))}
      </View>
      <Icon name='chevron-right' size={20} colour='muted' />
    </Touchable>
  );
}

/** What the earlier steps made. Each row leads back to its step. */
export function Contents({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation(['review', 'drafts']);
  const goTo = useSendFlow(draft);
  const { sources, recipients, fields, enforceOrder } = draft;

  function describe({
    email,
    order,
    role,
    authType,
  }: LocalRecipient): string[] {
    const facts = [
      enforceOrder && recipients.length > 1 && t('drafts:step', { order }),
      t(`drafts:role.${role}`),
      authType !== 'none' && t(`drafts:auth.${authType}`),
    ];
    return [email, facts.filter(Boolean).join(' · ')].filter(Boolean);
  }

  return (
    <RowGroup caption={t('contents')}>
      {sources.length > 0 && <FileRow draft={draft} />}
      {recipients.map(recipient => (
        <ContentRow
          key={recipient.id}
          leading={
            <Avatar name={recipient.name} colourIndex={recipient.colourIndex} />
          }
          title={recipient.name}
          lines={describe(recipient)}
          onPress={() =>
            goTo({ step: 'recipients', recipientId: recipient.id })
          }
        />
      ))}
      <ContentRow
        leading={<IconTile icon='signature-freehand' />}
        title={t('drafts:fields', { count: fields.length })}
        lines={[]}
        onPress={() => goTo({ step: 'fields' })}
      />
    </RowGroup>
  );
}
