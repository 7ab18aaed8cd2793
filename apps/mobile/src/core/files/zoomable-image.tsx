import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Column } from '../../ui/layout.tsx';
import { AuthorisedImage } from './authorised-image.tsx';

const MAX_SCALE = 5;

export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveImage(changeX: number, changeY: number): void {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflowRatio, height * overflowRatio));
  }

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
      moveImage(0, 0);
    },
  });
  const panGesture = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      moveImage(event.changeX, event.changeY);
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Column isFlexible collapsable={false} style={{ overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, transformStyle]}>
          <AuthorisedImage
            uri={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </Column>
    </GestureDetector>
  );
}
