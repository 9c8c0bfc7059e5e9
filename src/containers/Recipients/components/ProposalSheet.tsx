import type { DraftField } from '@paraph/domain/schemas/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { LocalRecipient } from '../../../reducers/drafts/types';
import { orphanedFields, signersAmong } from '../recipientEdits';

interface ProposalSheetProps {
  recipients: LocalRecipient[];
  fields: DraftField[];
  /** The sheet is open while there is one. */
  proposal: LocalRecipient[] | null;
  onAccept: (heirId: string | null) => void;
  onClose: () => void;
}

/** Asks before a change of recipients loses fields or people. */
export function ProposalSheet({
  recipients,
  fields,
  proposal,
  onAccept,
  onClose,
}: ProposalSheetProps): ReactNode {
  const { t } = useTranslation('recipients');
  const next = proposal ?? recipients;
  const orphans = orphanedFields(fields, next);
  const losesFields = orphans.length > 0;
  const names = recipients
    .filter(
      ({ id }) =>
        !next.some(kept => kept.id === id) ||
        orphans.some(field => field.recipientId === id),
    )
    .map(({ name }) => name)
    .join(', ');

  return (
    <Sheet
      visible={proposal !== null}
      title={t(losesFields ? 'question.fieldsTitle' : 'question.onlyMeTitle')}
      onClose={onClose}>
      <Text colour='muted' className='mb-2'>
        {losesFields
          ? t('question.fieldsBody', { names, count: orphans.length })
          : t('question.onlyMeBody', { names })}
      </Text>
      {losesFields &&
        signersAmong(next).map(({ id, name }) => (
          <Button
            key={id}
            variant='secondary'
            label={t('question.give', { name })}
            onPress={() => onAccept(id)}
          />
        ))}
      <Button
        variant='destructive'
        label={t(
          losesFields ? 'question.deleteFields' : 'question.onlyMeConfirm',
        )}
        onPress={() => onAccept(null)}
      />
    </Sheet>
  );
}
