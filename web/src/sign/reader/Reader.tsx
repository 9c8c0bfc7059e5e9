import { mdiMinus, mdiPlus } from '@mdi/js';
import { MAX_ZOOM, readableScale } from '@paraph/domain/rules/pageCamera';
import type { PageSize } from '@paraph/domain/schemas/files';
import {
  type MouseEvent,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';

import { IconButton } from '../../components/Button';
import type { PageSource } from '../link/pageSource';
import { PageContent } from './PageContent';
import './Reader.css';
import { paperOf, type PlacedBox, scrollToField } from './scrollToField';
import { useImageWidth } from './useImageWidth';
import { useKeepInView } from './useKeepInView';
import { useKeepPlace } from './useKeepPlace';
import { useNearbyPages } from './useNearbyPages';
import { usePinch } from './usePinch';
import { useZoom } from './useZoom';

const ZOOM_STEP = 1.5;
const DOUBLE_TAP_ZOOM = 2;

export interface ReaderHandle {
  /** Goes to a field, zoomed so that the text around it can be read. */
  show: (field: PlacedBox) => void;
}

interface ReaderProps {
  ref: Ref<ReaderHandle>;
  pages: PageSize[];
  source: PageSource;
  currentField: PlacedBox | null;
  renderFields: (page: number, size: PageSize) => ReactNode;
}

/** All pages in one column. Only those near the view have any content. */
export function Reader({
  ref,
  pages,
  source,
  currentField,
  renderFields,
}: ReaderProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [zoom, zoomBy] = useZoom(scrollerRef);
  const pinch = usePinch(zoomBy);
  const nearby = useNearbyPages(scrollerRef);
  const [columnRef, imageWidth] = useImageWidth();
  useKeepPlace(scrollerRef);
  useKeepInView(scrollerRef, currentField);

  useImperativeHandle(ref, () => ({
    show(field) {
      const scroller = scrollerRef.current;
      const paper = scroller && paperOf(scroller, field.page);
      const points = pages[field.page - 1];
      if (paper && points) {
        const viewport = scroller.getBoundingClientRect();
        const { width, height } = paper;
        zoomBy(readableScale({ viewport }, { width, height, points }, field));
        scrollToField(scroller, field);
      }
    },
  }));

  function toggleZoom({ target, clientX: x, clientY: y }: MouseEvent): void {
    if (target instanceof Element && target.matches('.page-paper')) {
      zoomBy(zoom > 1 ? 1 / MAX_ZOOM : DOUBLE_TAP_ZOOM, { x, y });
    }
  }

  return (
    <main className='reader'>
      <div
        ref={scrollerRef}
        className='reader-scroller'
        role='region'
        aria-label='Document'
        tabIndex={0}
        onDoubleClick={toggleZoom}
        {...pinch}>
        <div
          ref={columnRef}
          className='reader-column'
          style={{ width: `calc(var(--fit-width) * ${zoom})` }}>
          {pages.map((size, index) => {
            const page = index + 1;
            return (
              <div key={page} className='page'>
                <h2>{`Page ${page} of ${pages.length}`}</h2>
                <div
                  className='page-paper'
                  style={{ aspectRatio: size.width / size.height }}>
                  {nearby.has(page) && (
                    <PageContent source={source} page={page} width={imageWidth}>
                      {renderFields(page, size)}
                    </PageContent>
                  )}
                </div>
              </div>
            );
          })}
        </div>
      </div>
      <div className='reader-zoom'>
        <IconButton
          label='Zoom out'
          icon={mdiMinus}
          disabled={zoom === 1}
          onClick={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          label='Zoom in'
          icon={mdiPlus}
          disabled={zoom === MAX_ZOOM}
          onClick={() => zoomBy(ZOOM_STEP)}
        />
      </div>
    </main>
  );
}
