import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';

import './Button.css';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'destructive' | 'quiet';
  icon?: string;
  /** It stays enabled meanwhile, so that it keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  busy = false,
  className,
  children,
  ...button
}: ButtonProps): ReactElement {
  return (
    <button
      type='button'
      className={clsx('button', `button-${variant}`, className)}
      aria-busy={busy}
      {...button}>
      {busy ? <Spinner /> : icon && <Icon path={icon} size={20} />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  label: string;
  icon: string;
  busy?: boolean;
}

export function IconButton({
  label,
  icon,
  busy = false,
  ...button
}: IconButtonProps): ReactElement {
  return (
    <button
      type='button'
      className='icon-button'
      aria-label={label}
      aria-busy={busy}
      title={label}
      {...button}>
      {busy ? <Spinner /> : <Icon path={icon} />}
    </button>
  );
}
