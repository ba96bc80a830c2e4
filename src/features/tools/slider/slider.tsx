import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TARGET_SIZE, RADII, useColors } from '../../../components/theme';
import type { Range } from '../../../domain/units/units';
import { useLiveValue } from './live-value';
import { clampToRange, getScaleFraction, type SliderScale, snapToScale } from './slider-scale';

export const THUMB_SIZE = 28;
/** A drag belongs to the slider or to the scroll view, whichever axis passes this distance first. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type SliderProps = {
  label: string;
  scale: SliderScale;
  /** Stops the thumb short of an end of `scale`. */
  limits?: Range;
  value: number;
  /** `value` with its unit, for screen readers. */
  valueText: string;
  /** A worklet, called on the UI thread at each stop that a drag passes. */
  onSlide: (value: number) => void;
  /** Called once, when the finger lifts. */
  onChange: (value: number) => void;
  track?: ReactNode;
  thumb?: ReactNode;
};

export function Slider({
  label,
  scale,
  limits = scale,
  value,
  valueText,
  onSlide,
  onChange,
  track,
  thumb,
}: SliderProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const liveValue = useLiveValue(value);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getScaleFraction(liveValue.get(), scale) * travel }],
  }));

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    const touchedValue = scale.min + ((x - THUMB_SIZE / 2) / travel) * (scale.max - scale.min);
    const nextValue = clampToRange(snapToScale(touchedValue, scale), limits);
    if (nextValue === liveValue.get()) return;
    liveValue.set(nextValue);
    onSlide(nextValue);
  };
  const releaseThumb = (event: { x: number }): void => {
    'worklet';
    moveThumb(event);
    scheduleOnRN(onChange, liveValue.get());
  };
  const drag = Gesture.Pan()
    .withTestId(`${label} drag`)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(moveThumb)
    .onEnd(releaseThumb);
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD).onStart(releaseThumb);

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? scale.step : -scale.step;
    const nextValue = Number.isNaN(value) ? scale.min : snapToScale(value + step, scale);
    onChange(clampToRange(nextValue, limits));
  }

  return (
    <>
      {/* From iOS 26, a swipe to the right anywhere on a screen goes back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * getScaleFraction(value, scale))}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepValue}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={styles.track}>
            {track ?? (
              <View style={[styles.rail, { backgroundColor: colors.border }]}>
                <Animated.View
                  style={[styles.fill, { backgroundColor: colors.accent }, offsetStyle]}
                />
              </View>
            )}
          </View>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.text }, offsetStyle]}>
            {thumb}
          </Animated.View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  rail: { height: 4 },
  fill: { height: 4, width: '100%', right: '100%', marginLeft: THUMB_SIZE / 2 },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
