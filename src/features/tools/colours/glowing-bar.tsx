import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Defs, LinearGradient, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/text';
import { RADII, SPACING } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { getHeatColour, getHeatColourName } from '../../../domain/tools/heat-colours';
import { formatTemperatureValue } from '../../../domain/units/format-quantity';
import { roundReferenceTemperature } from '../../../domain/units/units';
import { useLiveSnapshot } from '../slider/live-value';

/** A glow is judged against the dark, so these hold in both themes. */
const DARK_ROOM = {
  background: '#050404',
  coldSteel: '#1C1817',
  text: '#F4EFE8',
  textSecondary: '#B0A79C',
};

type GlowingBarProps = { liveTemperatureC: SharedValue<number> };

/** Two plain views take the glow colour on the UI thread; still gradients over them give the shape. */
export function GlowingBar({ liveTemperatureC }: GlowingBarProps): ReactNode {
  const glowStyle = useAnimatedStyle(() => ({
    backgroundColor: getHeatColour(liveTemperatureC.get()),
  }));
  return (
    <View style={styles.room}>
      <View aria-hidden style={styles.scene}>
        <Animated.View style={[styles.halo, glowStyle]} />
        <HaloMask />
        <Animated.View testID="glowing-bar" style={[styles.bar, glowStyle]}>
          <BarSurface />
        </Animated.View>
      </View>
      <HeatReadout liveTemperatureC={liveTemperatureC} />
    </View>
  );
}

function HaloMask(): ReactNode {
  const gradientId = useId();
  return (
    <Overlay>
      <Defs>
        <RadialGradient id={gradientId} cx={60} cy={50} r={48} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={DARK_ROOM.background} stopOpacity={0.45} />
          <Stop offset={0.65} stopColor={DARK_ROOM.background} stopOpacity={0.86} />
          <Stop offset={1} stopColor={DARK_ROOM.background} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Overlay>
  );
}

function BarSurface(): ReactNode {
  const gradientId = useId();
  return (
    <Overlay>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={DARK_ROOM.coldSteel} />
          <Stop offset={0.5} stopColor="#5A0A03" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Overlay>
  );
}

/** Stretches a canvas of 100 by 100 over its parent. */
function Overlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

function HeatReadout({ liveTemperatureC }: GlowingBarProps): ReactNode {
  const { options, temperatureUnit } = useFormatter();
  const temperatureC = useLiveSnapshot(liveTemperatureC);
  return (
    <Column gap="none" align="center" accessible>
      <Text variant="display" style={styles.text}>
        {formatTemperatureValue(
          roundReferenceTemperature(temperatureC, options.unitSystem),
          options,
        )}
        <Text variant="heading" style={styles.unit}>{` ${temperatureUnit}`}</Text>
      </Text>
      <Text variant="heading" align="center" style={styles.text}>
        {getHeatColourName(temperatureC)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  room: {
    borderRadius: RADII.card,
    paddingBottom: SPACING.lg,
    backgroundColor: DARK_ROOM.background,
    overflow: 'hidden',
  },
  scene: { height: 160, justifyContent: 'center' },
  // The inset keeps a rounded pixel of glow from showing past the mask.
  halo: { position: 'absolute', top: 2, bottom: 2, left: 2, right: 0 },
  bar: {
    width: '84%',
    height: 48,
    borderTopRightRadius: 10,
    borderBottomRightRadius: 10,
    overflow: 'hidden',
  },
  text: { color: DARK_ROOM.text },
  unit: { color: DARK_ROOM.textSecondary },
});
