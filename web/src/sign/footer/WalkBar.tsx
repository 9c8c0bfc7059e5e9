import { mdiChevronLeft } from '@mdi/js';
import { valueProblem } from '@paraph/domain/rules/fieldValues';
import {
  canFinish,
  currentField,
  emptyOptionalFields,
  isFilled,
  nextOptionalField,
  nextRequiredField,
  previousField,
  progressOf,
} from '@paraph/domain/rules/walkthroughSelectors';
import type { PageSize } from '@paraph/domain/schemas/files';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { useFocusIfLost } from '../../hooks/useFocusIfLost';
import { fieldName } from '../fields/fieldWords';
import type { Signing } from '../useSigning';
import { FieldControl } from './FieldControl';
import './footer.css';
import { lengthProblem } from './lengthProblem';
import { ProgressSegments } from './ProgressSegments';

interface WalkBarProps {
  signing: Signing;
  pages: PageSize[];
}

/** Progress, the current field's control, and Next until it becomes Finish. */
export function WalkBar({ signing, pages }: WalkBarProps): ReactElement {
  const { walk, finish, goTo } = signing;
  const [insistedOn, setInsistedOn] = useState<string | null>(null);
  const statusRef = useFocusIfLost<HTMLParagraphElement>();

  const field = currentField(walk);
  const next = nextRequiredField(walk);
  const previous = previousField(walk);
  const optional = nextOptionalField(walk);
  const { done, total } = progressOf(walk);
  const isMissing = field?.required === true && !isFilled(walk, field);

  function moveOn(): void {
    if (!next) {
      // Enter in an input must not sign a contract. It only shuts the keyboard.
      statusRef.current?.focus();
      return;
    }
    setInsistedOn(next === field ? next.id : null);
    goTo(next);
  }

  const problem =
    isMissing && field.id === insistedOn
      ? valueProblem(field, null)
      : lengthProblem(walk, pages);

  return (
    <>
      <Banner message={finish.error ?? problem} />
      <div className='walk-bar'>
        <ProgressSegments done={done} total={total} />
        <div className='walk-status'>
          {previous && (
            <IconButton
              label='Previous field'
              icon={mdiChevronLeft}
              onClick={() => goTo(previous)}
            />
          )}
          <p ref={statusRef} tabIndex={-1} role='status'>
            <strong dir='auto'>
              {field ? fieldName(field) : 'Your fields'}
            </strong>
            {`${done} of ${total} done`}
            {field?.required === false && ' · optional'}
          </p>
          {optional && optional !== field && (
            <Button variant='quiet' onClick={() => goTo(optional)}>
              <span className='link'>
                {`${emptyOptionalFields(walk).length} optional`}
              </span>
            </Button>
          )}
        </div>
        <div className='walk-controls'>
          {field && (
            <FieldControl
              key={field.id}
              signing={signing}
              field={field}
              page={pages[field.page - 1]}
              onEnter={moveOn}
            />
          )}
          <Button
            className='walk-onward'
            variant={isMissing ? 'secondary' : 'primary'}
            busy={finish.busy}
            onClick={() => (canFinish(walk) ? finish.run() : moveOn())}>
            {canFinish(walk) ? 'Finish' : 'Next'}
          </Button>
        </div>
      </div>
    </>
  );
}
