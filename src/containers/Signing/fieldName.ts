import type { Field } from '@paraph/domain/schemas/documents';

import { i18n } from '../../i18n';

export function fieldName({ label, type, required }: Field): string {
  const name = label || i18n.t(`signing:field.types.${type}`);
  return required ? name : i18n.t('signing:field.optional', { name });
}
