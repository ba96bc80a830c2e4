import { useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors `committedValue` on the UI thread, where a drag can change it without a render. */
export function useLiveValue<Value>(committedValue: Value): SharedValue<Value> {
  const liveValue = useSharedValue(committedValue);
  useEffect(() => liveValue.set(committedValue), [liveValue, committedValue]);
  return liveValue;
}

/** Re-renders its caller at each stop that a drag passes, so call it only in a small readout. */
export function useLiveSnapshot<Value>(liveValue: SharedValue<Value>): Value {
  const [snapshot, setSnapshot] = useState(() => liveValue.get());
  useAnimatedReaction(
    () => liveValue.get(),
    (value) => scheduleOnRN(setSnapshot, value),
  );
  return snapshot;
}
