import { centreOf } from '@paraph/domain/rules/fieldGeometry';
import { type PageFrame, toScreen } from '@paraph/domain/rules/pageCamera';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type CameraRig, readCamera } from './cameraRig';

const WHOLE_PAGE = { x: 0, y: 0, w: 1, h: 1 };

interface PageSheetProps {
  frame: PageFrame;
  rig: CameraRig;
  children: ReactNode;
}

/**
 * A frame of the page's proportions that follows the camera. Each page moves
 * by itself: a view as tall as 500 pages would lose precision far down.
 */
export function PageSheet({ frame, rig, children }: PageSheetProps): ReactNode {
  const { width, height } = frame;
  const underCamera = useAnimatedStyle(() => {
    const camera = readCamera(rig);
    const centre = centreOf(toScreen(frame, camera, WHOLE_PAGE));
    return {
      transform: [
        { translateX: centre.x - width / 2 },
        { translateY: centre.y - height / 2 },
        { scale: camera.scale },
      ],
    };
  });

  return (
    <Animated.View
      testID={`page-${frame.page}`}
      style={[
        { position: 'absolute', left: 0, top: 0, width, height },
        underCamera,
      ]}>
      {children}
    </Animated.View>
  );
}
