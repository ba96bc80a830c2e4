import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { getTint, RADII, SPACING, useColors } from './theme';

export const TONE_ICONS = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleX,
  info: Info,
  textSecondary: CircleQuestionMark,
};
export type Tone = keyof typeof TONE_ICONS;

type BannerProps = { tone: Tone; title: string; message: string; children?: ReactNode };

export function Banner({ tone, title, message, children }: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon icon={TONE_ICONS[tone]} color={tone} size={28} />
      <Column gap="xs" isFlexible>
        <Text role="heading" variant="heading" color={tone}>
          {title}
        </Text>
        <Text variant="small">{message}</Text>
        {children}
      </Column>
    </Row>
  );
}

/** One line of feedback under a field or a row. */
export function Notice({ tone, message }: { tone: Tone; message: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start" role={tone === 'danger' ? 'alert' : undefined} accessible>
      <Icon icon={tone === 'textSecondary' ? Info : TONE_ICONS[tone]} color={tone} size={20} />
      <Text variant="small" color={tone} isFlexible>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: RADII.card, padding: SPACING.lg } });
