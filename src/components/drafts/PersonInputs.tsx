import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '@paraph/domain/limits';
import type { RecentRecipient } from '@paraph/domain/schemas/lists';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';

import type { ZodForm } from '../../hooks/useZodForm';
import { Input } from '../Input';
import { RecentPeople } from './RecentPeople';

type TextField = ReturnType<ZodForm<Record<string, string>>['field']>;

interface PersonInputsProps {
  name: TextField;
  email: TextField;
  /** Tells the inputs apart where a screen asks for several people. */
  role?: string;
  /** People who are on the document already, and so are not suggested. */
  takenEmails: string[];
  autoFocus?: boolean;
  onPick: (person: RecentRecipient) => void;
}

/** A name and an email, with recent recipients suggested as the user types. */
export function PersonInputs({
  name,
  email,
  role,
  takenEmails,
  autoFocus = false,
  onPick,
}: PersonInputsProps): ReactNode {
  const { t } = useTranslation('drafts');
  const emailInput = useRef<TextInput>(null);
  const [typingIn, setTypingIn] = useState<'name' | 'email' | null>(
    autoFocus ? 'name' : null,
  );

  function labelsOf(input: 'name' | 'email'): {
    label: string;
    'aria-label': string;
  } {
    const label = t(`person.${input}`);
    return {
      label,
      'aria-label': role ? t('person.inputFor', { input: label, role }) : label,
    };
  }

  function suggestionsFor({ value }: TextField): ReactNode {
    return (
      <RecentPeople
        typed={value}
        takenEmails={takenEmails}
        onPick={person => {
          Keyboard.dismiss();
          setTypingIn(null);
          onPick(person);
        }}
      />
    );
  }

  return (
    <View className='gap-1'>
      <Input
        {...labelsOf('name')}
        {...name}
        kind='name'
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        enterKeyHint='next'
        submitBehavior='submit'
        onFocus={() => setTypingIn('name')}
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      {typingIn === 'name' && suggestionsFor(name)}
      <Input
        {...labelsOf('email')}
        {...email}
        ref={emailInput}
        kind='email'
        // The phone would offer its owner's own address.
        autoComplete='off'
        maxLength={MAX_EMAIL_LENGTH}
        enterKeyHint='done'
        onFocus={() => setTypingIn('email')}
      />
      {typingIn === 'email' && email.value !== '' && suggestionsFor(email)}
    </View>
  );
}
