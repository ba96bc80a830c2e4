import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { type ColorName, SPACING } from './theme';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <Row style={styles.row}>
      {leading}
      <Column gap="none" isFlexible>
        <Text weight="semibold" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Chevron />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

type ValueRowProps = { label: string; value: string; icon?: IconComponent; valueColor?: ColorName };

/** A read-only label and its figure. */
export function ValueRow({ label, value, icon, valueColor }: ValueRowProps): ReactNode {
  return (
    <Row style={styles.row} accessible>
      {icon && <Icon icon={icon} color="textSecondary" size={20} />}
      <Text style={styles.label}>{label}</Text>
      <Text weight="semibold" color={valueColor} align="right" isFlexible>
        {value}
      </Text>
    </Row>
  );
}

type ActionRowProps = {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  color?: ColorName;
};

export function ActionRow({ label, icon, onPress, color = 'accent' }: ActionRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <Row style={styles.row}>
        <Icon icon={icon} color={color} />
        <Text color={color} weight="semibold">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function Chevron(): ReactNode {
  return <Icon icon={ChevronRight} color="textSecondary" size={20} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.sm },
  label: { maxWidth: '55%' },
});
