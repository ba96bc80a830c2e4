import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { Text } from '../../../components/text';
import { SPACING, useColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';

/** Hot steel has the same colour in both themes, so the text on it does too. */
const TEXT_ON_GLOW = '#1A0E05';

type HeatCounterProps = { heatCount: number; isPaused: boolean; onPress: () => void };

/** One button that fills the free space of the screen. */
export function HeatCounter({ heatCount, isPaused, onPress }: HeatCounterProps): ReactNode {
  const colors = useColors();
  const textColor = { color: isPaused ? colors.textSecondary : TEXT_ON_GLOW };
  return (
    <Touchable
      aria-label={`Count a heat, ${heatCount} so far`}
      onPress={() => onPress()}
      style={[styles.counter, { backgroundColor: isPaused ? colors.surfaceRaised : '#FF8A3D' }]}
    >
      {!isPaused && <Glow />}
      <Text variant="display" allowFontScaling={false} style={[styles.count, textColor]}>
        {heatCount}
      </Text>
      <Text variant="figure" style={textColor}>
        {heatCount === 1 ? 'heat' : 'heats'}
      </Text>
      <Text weight="semibold" align="center" style={[styles.hint, textColor]}>
        {isPaused ? 'Paused. The next heat restarts the clock.' : 'Tap anywhere here for each heat'}
      </Text>
    </Touchable>
  );
}

function Glow(): ReactNode {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={styles.glow}
    >
      <Defs>
        <RadialGradient id={gradientId} r="72%">
          <Stop offset={0} stopColor="#FFCF68" />
          <Stop offset={0.55} stopColor="#FF8A3D" />
          <Stop offset={1} stopColor="#E2571A" />
        </RadialGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1, alignItems: 'center', borderRadius: 28, overflow: 'hidden' },
  glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  count: { fontSize: 190, lineHeight: 215 },
  hint: { marginTop: SPACING.xl, paddingHorizontal: SPACING.lg },
});
