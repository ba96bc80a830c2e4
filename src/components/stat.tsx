import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';

type StatProps = { label: string; value: string; unit?: string; align?: 'center' };

/** A large figure over its label. Stats share the width of a `Row`. */
export function Stat({ label, value, unit, align }: StatProps): ReactNode {
  return (
    <Column gap="none" align={align} style={styles.stat} accessible>
      <Text variant="figure">
        {value}
        {unit ? <Text variant="small" color="textSecondary">{` ${unit}`}</Text> : null}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
