import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

type SectionProps = { title: string; accessory?: ReactNode; children?: ReactNode };

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="sm">
        <Text role="heading" variant="section" isFlexible>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.sm } });
