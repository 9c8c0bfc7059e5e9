import { MAX_MESSAGE_LENGTH, MAX_TITLE_LENGTH } from '@paraph/domain/limits';
import { isSelfSigned } from '@paraph/domain/rules/parties';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DraftNotice } from '../../../components/drafts/DraftNotice';
import { Input } from '../../../components/Input';
import { useUser } from '../../../hooks/useUser';
import type { DraftPatch, LocalDraft } from '../../../reducers/drafts/types';
import { Contents } from './Contents';
import { Timing } from './Timing';

export interface ReviewProps {
  draft: LocalDraft;
  update: (patch: DraftPatch) => void;
}

interface ReviewFormProps extends ReviewProps {
  titleInput?: RefObject<TextInput | null>;
}

/** Every keystroke goes straight into the draft, so there is nothing to submit. */
export function ReviewForm({
  draft,
  update,
  titleInput,
}: ReviewFormProps): ReactNode {
  const { t } = useTranslation('review');
  const goesToOthers = !isSelfSigned({
    sender: useUser(),
    recipients: draft.recipients,
  });
  const warnings = new Set(
    draft.sources.flatMap(({ upload }) => upload?.warnings ?? []),
  );

  return (
    <>
      <DraftNotice draft={draft} />
      {[...warnings].map(warning => (
        <Banner key={warning} title={warning} />
      ))}
      <Card className='gap-1'>
        <Input
          ref={titleInput}
          label={t('documentTitle')}
          value={draft.title}
          error={draft.title.trim() ? undefined : t('titleMissing')}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={title => update({ title })}
        />
        {goesToOthers && (
          <Input
            multiline
            label={t('message')}
            hint={t('messageHint')}
            value={draft.message}
            maxLength={MAX_MESSAGE_LENGTH}
            onChangeText={message => update({ message })}
          />
        )}
      </Card>
      <Contents draft={draft} />
      {goesToOthers && <Timing settings={draft} onChange={update} />}
    </>
  );
}
