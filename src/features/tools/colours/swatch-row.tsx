import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { RADII, useColors } from '../../../components/theme';

type SwatchRowProps = {
  colour: string;
  title: string;
  subtitle?: string;
  temperatureText: string;
  onPress?: () => void;
};

export function SwatchRow({ colour, temperatureText, ...rowProps }: SwatchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      leading={
        <View style={[styles.swatch, { backgroundColor: colour, borderColor: colors.border }]} />
      }
      trailing={<Text weight="semibold">{temperatureText}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 30, height: 30, borderWidth: 1, borderRadius: RADII.badge },
});
