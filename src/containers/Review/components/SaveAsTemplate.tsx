import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '@paraph/domain/limits';
import { nameSchema } from '@paraph/domain/schemas/common';
import { templateContentSchema } from '@paraph/domain/schemas/templates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../../../components/Input';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { showToast } from '../../../components/toast';
import { useZodForm } from '../../../hooks/useZodForm';
import { startDraft } from '../../../reducers/drafts/draftEdits';
import { copyContent } from '../../../reducers/drafts/newDrafts';
import type { LocalDraft } from '../../../reducers/drafts/types';
import { newRecipient } from '../../../reducers/drafts/wireFormats';
import { useAppDispatch } from '../../../reducers/hooks';

/** The title, and a role's name under each recipient's id. */
const formSchema = templateContentSchema
  .pick({ title: true })
  .catchall(nameSchema);

interface TemplateFormProps {
  draft: LocalDraft;
  onSaved: () => void;
}

function TemplateForm({ draft, onSaved }: TemplateFormProps): ReactNode {
  const { t } = useTranslation(['review', 'drafts']);
  const dispatch = useAppDispatch();
  const initialValues: Record<string, string> = { title: draft.title };
  draft.recipients.forEach(({ id, role }, index) => {
    initialValues[id] = t('template.defaultRole', {
      role: t(`drafts:role.${role}`),
      number: index + 1,
    });
  });

  const form = useZodForm({
    schema: formSchema,
    initialValues,
    onSubmit: ({ title, ...roleNames }) => {
      const recipients = draft.recipients.map(
        ({ id, role, order, colourIndex }) =>
          newRecipient({ id, role, order, colourIndex, name: roleNames[id] }),
      );
      dispatch(
        startDraft('template', { ...copyContent(draft), title, recipients }),
      );
      showToast(t('template.saved'));
      onSaved();
    },
  });

  return (
    <SheetForm
      form={form}
      intro={t('template.intro')}
      submitLabel={t('template.save')}>
      <Input
        label={t('template.name')}
        maxLength={MAX_TITLE_LENGTH}
        {...form.field('title')}
      />
      {draft.recipients.map(({ id, name }) => (
        <Input
          key={id}
          kind='name'
          label={t('template.roleFor', { name })}
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
          {...form.field(id)}
        />
      ))}
    </SheetForm>
  );
}

export function SaveAsTemplate({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation('review');
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          icon='layers-plus'
          title={t('template.saveAs')}
          subtitle={t('template.saveAsHint')}
          disabled={draft.fileId === null || draft.recipients.length === 0}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet
        visible={isOpen}
        title={t('template.saveAs')}
        onClose={() => setOpen(false)}>
        <TemplateForm draft={draft} onSaved={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
