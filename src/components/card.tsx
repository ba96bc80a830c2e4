import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Row } from './layout';
import { SurfaceContext } from './surface-context';
import { Text } from './text';
import { RADII, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

type CardProps = { children: ReactNode; onPress?: () => void; style?: StyleProp<ViewStyle> };

export function Card({ children, onPress, style }: CardProps): ReactNode {
  const cardStyle = [styles.card, { backgroundColor: useColors().surface }, style];
  return (
    <SurfaceContext value>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={cardStyle}>{children}</View>
      )}
    </SurfaceContext>
  );
}

export function CardHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Row justify="space-between">
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="right">
        {detail}
      </Text>
    </Row>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
