import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/card';
import { SPACING } from '../../../components/theme';
import type { Steel } from '../../../domain/steels/steel';
import { SteelPickerRow } from './steel-picker-row';

type SteelCardProps = {
  steel: Steel | null;
  onSelect: (steel: Steel) => void;
  children: ReactNode;
};

/** A steel picker above the field that goes with it. */
export function SteelCard({ steel, onSelect, children }: SteelCardProps): ReactNode {
  return (
    <ListCard>
      <SteelPickerRow label="Steel" steel={steel} onSelect={onSelect} />
      <View style={styles.field}>{children}</View>
    </ListCard>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
