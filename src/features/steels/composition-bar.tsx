import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';
import { type ColorName, useColors } from '../../components/theme';
import { useFormatter } from '../../context/use-formatter';
import type { Steel } from '../../domain/steels/steel';

/** Returns the percentage that fills a bar. It is at least 1, so that mild steel looks lean. */
export function getFullScalePercent(steels: Steel[]): number {
  return Math.max(1, ...steels.flatMap(({ composition }) => Object.values(composition)));
}

type CompositionBarProps = {
  /** Undefined when the steel's source does not list the element. */
  percent: number | undefined;
  fullScalePercent: number;
  color: ColorName;
};

export function CompositionBar({
  percent,
  fullScalePercent,
  color,
}: CompositionBarProps): ReactNode {
  const backgroundColor = useColors()[color];
  const { formatNumber } = useFormatter();
  return (
    <Row gap="sm">
      <View style={styles.track}>
        {percent !== undefined && (
          <View
            style={[
              styles.bar,
              { backgroundColor, width: `${(100 * percent) / fullScalePercent}%` },
            ]}
          />
        )}
      </View>
      <Text weight="semibold" align="right" style={styles.value}>
        {percent === undefined ? '–' : `${formatNumber(percent, 2)} %`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  bar: { height: 10, minWidth: 3, borderRadius: 4 },
  value: { minWidth: 58 },
});
