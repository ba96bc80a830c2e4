import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING, useColors } from '../../../components/theme';
import { useFormatter } from '../../../context/use-formatter';
import { findSwatch, interpolateColour } from '../../../domain/tools/colour-scale';
import { TEMPER_BANDS } from '../../../domain/tools/temper-colours';
import { BLADE_BEVEL, BLADE_BOX, BLADE_OUTLINE } from '../drawing/blade-outline';
import { useLiveSnapshot } from '../slider/live-value';

const PIN_HOLE_XS = [26, 58, 90];
const STENCIL = `M-4 -4h${BLADE_BOX.width + 8}v${BLADE_BOX.height + 8}H-4Z${BLADE_OUTLINE}`;

type TemperedBladeProps = { liveTemperatureC: SharedValue<number> };

/** A plain view takes the oxide colour on the UI thread, and shows through a stencil of a blade. */
export function TemperedBlade({ liveTemperatureC }: TemperedBladeProps): ReactNode {
  const colors = useColors();
  const oxideStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColour(TEMPER_BANDS, liveTemperatureC.get()),
  }));
  return (
    <Card>
      <View aria-hidden style={styles.blade}>
        <Animated.View style={[styles.oxide, oxideStyle]} />
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${BLADE_BOX.width} ${BLADE_BOX.height}`}>
            <Path d={BLADE_BEVEL} fill="white" fillOpacity={0.18} />
            <Path d={STENCIL} fill={colors.surface} fillRule="evenodd" stroke={colors.border} />
            {PIN_HOLE_XS.map((x) => (
              <Circle key={x} cx={x} cy={22} r={3} fill={colors.surface} />
            ))}
          </Svg>
        </View>
      </View>
      <TemperReadout liveTemperatureC={liveTemperatureC} />
    </Card>
  );
}

function TemperReadout({ liveTemperatureC }: TemperedBladeProps): ReactNode {
  const { formatReferenceTemperature } = useFormatter();
  const temperatureC = useLiveSnapshot(liveTemperatureC);
  const { name, uses } = findSwatch(TEMPER_BANDS, temperatureC);
  return (
    <Column gap="none" accessible>
      <Row justify="space-between">
        <Text variant="title">{name}</Text>
        <Text variant="title">{formatReferenceTemperature(temperatureC)}</Text>
      </Row>
      <Text variant="small" color="textSecondary" numberOfLines={1}>
        {uses}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  blade: { aspectRatio: BLADE_BOX.width / BLADE_BOX.height, marginVertical: SPACING.md },
  // The inset keeps a rounded pixel of colour from showing past the stencil.
  oxide: { flex: 1, margin: 1 },
});
