import type { Point } from '@paraph/domain/rules/fieldGeometry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Magnified } from './Magnified';
import { PageCounter } from './PageCounter';
import { PagePaper } from './PagePaper';
import { PageSheet } from './PageSheet';
import type { PageSource } from './pageSource';
import type { ShownPage } from './shownPage';
import { type PageDrag, usePageGestures } from './usePageGestures';
import type { PageViewer } from './usePageViewer';

interface PageReaderProps {
  viewer: PageViewer;
  source: PageSource;
  /** What lies over a page. It is asked only for the pages in view. */
  renderOverlay: (page: ShownPage) => ReactNode;
  drag?: PageDrag;
  /** A single tap, at a point of the viewport. */
  onTap?: (at: Point) => void;
  /** Floats over the viewport, and neither scrolls nor zooms. */
  children?: ReactNode;
}

/** All pages in one column to scroll and zoom. Only those in view are mounted. */
export function PageReader({
  viewer,
  source,
  renderOverlay,
  drag,
  onTap,
  children,
}: PageReaderProps): ReactNode {
  const { column, rig, inView, zoom, setViewport } = viewer;
  const gesture = usePageGestures(viewer, drag, onTap);

  return (
    <View
      testID='page-reader'
      className='flex-1 overflow-hidden bg-subtle'
      // A right-to-left phone would swap left for right, and mirror the fields.
      style={{ direction: 'ltr' }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden under another has no size.
        if (layout.width > 0 && layout.height > 0) {
          setViewport(layout);
        }
      }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className='flex-1 overflow-hidden'>
          {column.frames.slice(inView.first - 1, inView.last).map(frame => (
            <PageSheet key={frame.page} frame={frame} rig={rig}>
              <PagePaper {...source} frame={frame} zoom={zoom} />
              <Magnified size={frame} by={zoom}>
                {renderOverlay({
                  page: frame.page,
                  points: frame.points,
                  magnification: (zoom * frame.width) / frame.points.width,
                })}
              </Magnified>
            </PageSheet>
          ))}
        </View>
      </GestureDetector>
      <PageCounter viewer={viewer} />
      {children}
    </View>
  );
}
