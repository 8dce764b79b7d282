import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  width: number;
  height: number;
  zoomed: boolean;
  onZoomed: (zoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or tap twice to look closer, then drag. */
export function Zoomable({ width, height, zoomed, onZoomed, children }: Props): ReactNode {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function within(offset: number, side: number): number {
    'worklet';
    const slack = (side * (scale.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomed, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, width));
      y.set(within(y.get() + changeY, height));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => {
      const closer = scale.get() === 1;
      scale.set(withTiming(closer ? DOUBLE_TAP_SCALE : 1));
      scheduleOnRN(onZoomed, closer);
    });

  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width) },
      { translateY: within(y.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <Animated.View style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, moved]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
