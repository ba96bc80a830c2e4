import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconComponent, IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';

type SwitchRowProps = {
  title: string;
  subtitle: string;
  icon: IconComponent;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch: the system's own is smaller than a 48-point target. */
export function SwitchRow({ title, subtitle, icon, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.trackOn,
              { backgroundColor: isOn ? colors.accent : colors.border },
            ]}
          >
            <View
              style={[
                styles.thumb,
                { backgroundColor: isOn ? colors.onAccent : colors.textSecondary },
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: SPACING.xs, borderRadius: RADII.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
