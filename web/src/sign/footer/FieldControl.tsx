import { mdiChevronDown, mdiFountainPenTip, mdiTrashCanOutline } from '@mdi/js';
import { MAX_FIELD_TEXT_LENGTH } from '@paraph/domain/limits';
import { takesSeveralLines } from '@paraph/domain/rules/fieldPress';
import { isFilled, valueOf } from '@paraph/domain/rules/walkthroughSelectors';
import type { Field } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';
import type { ReactElement } from 'react';

import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import '../../components/input.css';
import { fieldName } from '../fields/fieldWords';
import type { Signing } from '../useSigning';

interface ControlProps {
  signing: Signing;
  field: Field;
  page: PageSize | undefined;
  onEnter: () => void;
}

function answerIn({ walk }: Signing, field: Field): string {
  const value = valueOf(walk, field);
  return typeof value === 'string' ? value : '';
}

function SignatureControl({ signing, field }: ControlProps): ReactElement {
  if (!isFilled(signing.walk, field)) {
    return (
      <Button
        ref={signing.controlRef}
        className='walk-control'
        icon={mdiFountainPenTip}
        onClick={() => signing.press(field)}>
        {field.type === 'signature' ? 'Sign here' : 'Initial here'}
      </Button>
    );
  }

  return (
    <div className='walk-signed'>
      <IconButton
        label={`Remove ${field.type}`}
        icon={mdiTrashCanOutline}
        onClick={() => signing.unsign(field)}
      />
      <Button variant='secondary' onClick={() => signing.openPad(field)}>
        Change
      </Button>
    </div>
  );
}

function TextControl({
  signing,
  field,
  page,
  onEnter,
}: ControlProps): ReactElement {
  const isTall = takesSeveralLines(field, page);
  const Input = isTall ? 'textarea' : 'input';

  return (
    <Input
      ref={signing.controlRef}
      className='input walk-control'
      dir='auto'
      placeholder='Type here'
      aria-label={fieldName(field)}
      aria-required={field.required}
      autoComplete={field.type === 'name' ? 'name' : 'off'}
      enterKeyHint={isTall ? 'enter' : 'next'}
      maxLength={MAX_FIELD_TEXT_LENGTH}
      value={answerIn(signing, field)}
      onChange={event => signing.answer(field, event.target.value)}
      onKeyDown={event => {
        if (
          event.key === 'Enter' &&
          !isTall &&
          !event.nativeEvent.isComposing
        ) {
          // Or the same key would press the control that gets the focus.
          event.preventDefault();
          onEnter();
        }
      }}
    />
  );
}

function CheckboxControl({ signing, field }: ControlProps): ReactElement {
  const isTicked = isFilled(signing.walk, field);

  return (
    <label className='input walk-control walk-checkbox'>
      <input
        ref={signing.controlRef}
        type='checkbox'
        aria-label={fieldName(field)}
        aria-required={field.required}
        checked={isTicked}
        onChange={() => signing.press(field)}
      />
      {isTicked ? 'Ticked' : 'Tick this box'}
    </label>
  );
}

function DropdownControl({ signing, field }: ControlProps): ReactElement {
  return (
    <div className='walk-control walk-dropdown'>
      <select
        ref={signing.controlRef}
        className='input one-line'
        aria-label={fieldName(field)}
        aria-required={field.required}
        value={answerIn(signing, field)}
        onChange={event => signing.answer(field, event.target.value)}>
        <option value=''>Choose…</option>
        {field.options.map((option, index) => (
          <option key={index}>{option}</option>
        ))}
      </select>
      <Icon path={mdiChevronDown} />
    </div>
  );
}

/**
 * Fields are filled here and not on the page, where they can be too small to
 * hit or to read. The page shows the value as it is typed.
 */
export function FieldControl(props: ControlProps): ReactElement | null {
  switch (props.field.type) {
    case 'signature':
    case 'initials':
      return <SignatureControl {...props} />;
    case 'text':
    case 'name':
      return <TextControl {...props} />;
    case 'checkbox':
      return <CheckboxControl {...props} />;
    case 'dropdown':
      return <DropdownControl {...props} />;
    case 'date':
      return null;
  }
}
