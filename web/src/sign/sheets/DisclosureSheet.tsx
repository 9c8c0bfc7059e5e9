import { DISCLOSURE } from '@paraph/domain/rules/disclosure';
import { disclosureSections } from '@paraph/domain/rules/disclosureSections';
import type { Person } from '@paraph/domain/schemas/common';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';

interface DisclosureSheetProps {
  sender: Person;
  /** Left out once the person has agreed. */
  onAgree?: () => void;
  onClose: () => void;
}

export function DisclosureSheet({
  sender,
  onAgree,
  onClose,
}: DisclosureSheetProps): ReactElement {
  return (
    <Sheet
      title='E-signature disclosure'
      footer={onAgree && <Button onClick={onAgree}>Agree and continue</Button>}
      onClose={onClose}>
      <div className='stack'>
        {disclosureSections(DISCLOSURE.text).map(({ heading, body }) => (
          <section key={heading}>
            <h3>{heading}</h3>
            <p className='muted'>{body}</p>
          </section>
        ))}
        <p className='muted'>
          The sender is <bdi>{sender.name}</bdi>,{' '}
          <a className='link' href={`mailto:${sender.email}`}>
            {sender.email}
          </a>
          . This is version {DISCLOSURE.version}.
        </p>
      </div>
    </Sheet>
  );
}
