import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/text';
import { getTint, RADII, useColors } from '../../../components/theme';

export function SupplierMonogram({ name }: { name: string }): ReactNode {
  const backgroundColor = getTint(useColors().accent);
  const [initial = ''] = name;
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.tile, { backgroundColor }]}>
      <Text variant="heading" color="accent">
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 48, minHeight: 48, borderRadius: RADII.pill },
});
