import { growthOn, sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import type { Walkthrough } from '@paraph/domain/rules/walkthrough';
import { isFilled, valueOf } from '@paraph/domain/rules/walkthroughSelectors';
import type { DocumentDetail, Field } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';
import { clsx } from 'clsx';
import type { CSSProperties, ReactElement } from 'react';

import { fieldName, spokenField } from './fieldWords';
import './PageFields.css';
import { ValueView } from './ValueView';

interface PageFieldsProps {
  document: DocumentDetail;
  walk: Walkthrough;
  page: number;
  size: PageSize;
  onPress: (field: Field) => void;
}

type FieldProps = PageFieldsProps & { field: Field };

const PROMPTS: Partial<Record<Field['type'], string>> = {
  signature: 'Sign',
  initials: 'Initial',
  checkbox: '',
};

function placeOnPage({ x, y, w, h }: Field): CSSProperties {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}

/** What the sender or an earlier signer put in. */
function GivenField({
  document,
  size,
  field,
}: FieldProps): ReactElement | null {
  if (!field.value) {
    return null;
  }
  const { name } =
    document.recipients.find(({ id }) => id === field.recipientId) ??
    document.sender;

  return (
    <div
      className='field'
      style={placeOnPage(field)}
      role='img'
      aria-label={`${name}, ${spokenField(field, field.value)}`}>
      <ValueView
        type={field.type}
        value={field.value}
        growth={growthOn(size)}
        {...sizeInPoints(field, size)}
      />
    </div>
  );
}

function OwnField({ walk, size, field, onPress }: FieldProps): ReactElement {
  const value = isFilled(walk, field) ? valueOf(walk, field) : null;

  return (
    <button
      type='button'
      className={clsx(
        'field field-own',
        !value && (field.required ? 'field-required' : 'field-optional'),
      )}
      style={placeOnPage(field)}
      // The keyboard reaches every field from the footer, at a thumb's size.
      tabIndex={-1}
      disabled={field.type === 'date'}
      aria-label={spokenField(field, value)}
      aria-current={field.id === walk.currentFieldId}
      data-prompt={
        value ? undefined : (PROMPTS[field.type] ?? fieldName(field))
      }
      onClick={() => onPress(field)}>
      {value && (
        <ValueView
          type={field.type}
          value={value}
          growth={growthOn(size)}
          {...sizeInPoints(field, size)}
        />
      )}
    </button>
  );
}

export function PageFields(props: PageFieldsProps): ReactElement {
  const { document, walk, page } = props;
  const isOnPage = (field: Field): boolean => field.page === page;

  return (
    <>
      {document.fields.filter(isOnPage).map(field => (
        <GivenField key={field.id} field={field} {...props} />
      ))}
      {walk.fields.filter(isOnPage).map(field => (
        <OwnField key={field.id} field={field} {...props} />
      ))}
    </>
  );
}
