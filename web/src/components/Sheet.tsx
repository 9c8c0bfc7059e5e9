import { mdiClose } from '@mdi/js';
import {
  type ReactElement,
  type ReactNode,
  useId,
  useLayoutEffect,
  useRef,
} from 'react';

import { IconButton } from './Button';
import './Sheet.css';

interface SheetProps {
  title: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Off where a stray touch would cost the person their work. */
  closesOnBackdrop?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. On a wide screen it sits in the middle. */
export function Sheet({
  title,
  footer,
  closesOnBackdrop = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before it leaves the page gives the focus back to its opener.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className='sheet'
      aria-labelledby={titleId}
      onCancel={onClose}
      onClick={event => {
        if (closesOnBackdrop && event.target === event.currentTarget) {
          onClose();
        }
      }}>
      <div className='sheet-panel'>
        <div className='sheet-header'>
          <h2 id={titleId}>{title}</h2>
          <IconButton label='Close' icon={mdiClose} onClick={onClose} />
        </div>
        <div className='sheet-body'>{children}</div>
        {footer && <div className='sheet-footer stack'>{footer}</div>}
      </div>
    </dialog>
  );
}
