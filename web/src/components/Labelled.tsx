import { type ReactElement, useId } from 'react';

import './input.css';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface LabelledProps {
  label: string;
  error: string | null;
  children: (control: ControlProps) => ReactElement;
}

/** A label over a control, and a line under it that is kept for its error. */
export function Labelled({
  label,
  error,
  children,
}: LabelledProps): ReactElement {
  const id = useId();
  const errorId = useId();

  return (
    <div>
      <label className='input-label' htmlFor={id}>
        {label}
      </label>
      {children({
        id,
        'aria-invalid': error !== null,
        'aria-describedby': errorId,
      })}
      <p id={errorId} className='input-error' role='alert'>
        {error}
      </p>
    </div>
  );
}
