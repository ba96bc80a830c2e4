import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';

const LINKS = [
  { label: 'Safety', icon: ShieldAlert, path: '/safety' },
  { label: 'Troubleshooting', icon: Stethoscope, path: '/troubleshooting' },
  { label: 'Glossary', icon: BookA, path: '/glossary' },
];

export function ReferenceLinks(): ReactNode {
  return (
    <Row gap="sm" align="stretch" shouldWrap>
      {LINKS.map(({ label, icon, path }) => (
        <Card key={path} style={styles.tile} onPress={() => router.navigate(path)}>
          <Icon icon={icon} color="accent" />
          <Text variant="small" weight="semibold">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
