import { mdiTrayArrowUp } from '@mdi/js';
import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';

import { Icon } from '../components/Icon';
import { Spinner } from '../components/Spinner';
import './DropZone.css';

interface DropZoneProps {
  busy: boolean;
  onFile: (file: File) => void;
}

/** The file input covers the zone, so the browser itself takes the drop. */
export function DropZone({ busy, onFile }: DropZoneProps): ReactElement {
  const [isHovered, setHovered] = useState(false);

  return (
    <label className={clsx('drop-zone choice', isHovered && 'drop-zone-hover')}>
      <span className='drop-zone-tile'>
        {busy ? <Spinner /> : <Icon path={mdiTrayArrowUp} size={28} />}
      </span>
      <strong role='status'>{busy ? 'Checking…' : 'Choose a PDF'}</strong>
      <span className='muted'>
        {busy ? 'A large file takes a moment' : 'or drop it here'}
      </span>
      <input
        type='file'
        accept='application/pdf,.pdf'
        onDragEnter={() => setHovered(true)}
        onDragLeave={() => setHovered(false)}
        onDrop={() => setHovered(false)}
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) {
            onFile(file);
          }
          // Lets the same file be chosen again after a failure.
          target.value = '';
        }}
      />
    </label>
  );
}
