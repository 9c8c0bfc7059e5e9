import type { NewField } from '@paraph/domain/rules/newFields';
import type { DraftField } from '@paraph/domain/schemas/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dropdown } from '../../../components/Dropdown';
import { Input } from '../../../components/Input';
import { Sheet } from '../../../components/Sheet';
import { SheetForm } from '../../../components/SheetForm';
import { SwitchRow } from '../../../components/SwitchRow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { Editor } from '../hooks/useEditor';
import { propertiesOf, propertiesSchema } from '../propertiesSchema';
import { signerOptions } from '../signers';
import { toolOf } from '../tools';

interface PropertiesFormProps {
  editor: Editor;
  field: DraftField;
  onSave: (properties: Partial<NewField>) => void;
}

function PropertiesForm({
  editor,
  field,
  onSave,
}: PropertiesFormProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const tool = toolOf(field);
  const form = useZodForm({
    schema: propertiesSchema(tool),
    initialValues: propertiesOf(field),
    onSubmit: onSave,
  });
  const recipient = form.field('recipientId');

  if (tool === 'senderText') {
    return (
      <SheetForm form={form} submitLabel={t('common:save')}>
        <Input
          multiline
          label={t('properties.text')}
          hint={t('properties.textHint')}
          {...form.field('value')}
        />
        <Input
          label={t('properties.label')}
          hint={t('properties.textLabelHint')}
          {...form.field('label')}
        />
      </SheetForm>
    );
  }
  return (
    <SheetForm form={form} submitLabel={t('common:save')}>
      <Dropdown
        label={t(
          editor.draft.purpose === 'template'
            ? 'properties.role'
            : 'properties.recipient',
        )}
        options={signerOptions(editor.signers)}
        value={recipient.value}
        error={recipient.error}
        onChange={recipient.onChangeText}
      />
      <Input
        label={t('properties.label')}
        hint={t('properties.labelHint')}
        {...form.field('label')}
      />
      {tool === 'dropdown' && (
        <Input
          multiline
          label={t('properties.options')}
          hint={t('properties.optionsHint')}
          {...form.field('options')}
        />
      )}
      {tool !== 'date' && (
        <SwitchRow
          title={t('properties.required')}
          subtitle={tool === 'checkbox' ? t('properties.mustTick') : undefined}
          value={form.values.required}
          onChange={required => form.setValue('required', required)}
          className='pb-1'
        />
      )}
    </SheetForm>
  );
}

export function PropertiesSheet({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const { field, isEditing, select } = editor.selection;
  if (!field) {
    return null;
  }

  return (
    <Sheet
      key={field.id}
      visible={isEditing}
      onClose={() => select(field.id)}
      title={t(`tools.${toolOf(field)}`)}>
      <PropertiesForm
        editor={editor}
        field={field}
        onSave={properties => {
          editor.edits.change(field.id, properties);
          select(field.id);
        }}
      />
    </Sheet>
  );
}
