import type { Field, FieldValue } from '@paraph/domain/schemas/documents';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldValueView } from './FieldValueView';
import { boxStyle, type ShownPage } from './shownPage';

function spoken(
  t: TFunction<'pages'>,
  field: Field,
  value: FieldValue,
): string {
  if (typeof value !== 'string') {
    return value.kind === 'typed'
      ? t('value.typed', { text: value.text })
      : t('value.drawn');
  }
  if (field.type === 'checkbox') {
    return t(value === 'true' ? 'value.ticked' : 'value.unticked');
  }
  return value;
}

interface FilledFieldsProps {
  /** Those on other pages, and those with no value, are left out. */
  fields: readonly Field[];
  page: ShownPage;
}

/** What has been written on a page so far, for reading only. */
export function FilledFields({ fields, page }: FilledFieldsProps): ReactNode {
  const { t } = useTranslation('pages');

  return fields
    .filter(field => field.page === page.page)
    .map(
      field =>
        !!field.value && (
          <View
            key={field.id}
            accessible
            aria-label={`${field.label} ${spoken(t, field, field.value)}`.trim()}
            style={boxStyle(field)}>
            <FieldValueView field={field} value={field.value} page={page} />
          </View>
        ),
    );
}
