import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge';
import { Divider } from '../../components/card';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { Icon } from '../../components/icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useServices } from '../../context/services-context';
import { useToday } from '../../context/today-context';
import { formatShortDate } from '../../domain/local-date';
import { setStageCompleted } from '../../services/database/stages';
import { StageHandle, type StageHandleProps } from './stage-handle';

export function StageRow({
  isNext,
  ...handleProps
}: StageHandleProps & { isNext: boolean }): ReactNode {
  const { projectId, stage, index } = handleProps;
  const colors = useColors();
  const today = useToday();
  const { playHaptic } = useServices();
  const saveCompletion = useReportedMutation(setStageCompleted);
  const isCompleted = stage.completedDate !== null;

  function toggleCompletion(): void {
    playHaptic('tick');
    void saveCompletion(projectId, stage.id, !isCompleted);
  }

  return (
    <View style={[styles.row, index === 0 && styles.firstRow, { backgroundColor: colors.surface }]}>
      <Row gap="none" style={styles.content}>
        <Touchable
          role="checkbox"
          aria-label={stage.title}
          aria-checked={isCompleted}
          onPress={toggleCompletion}
          style={styles.checkbox}
        >
          <View
            style={[
              styles.circle,
              { borderColor: isCompleted || isNext ? colors.accent : colors.textSecondary },
              isCompleted && { backgroundColor: colors.accent },
            ]}
          >
            {isCompleted && <Icon icon={Check} color="onAccent" size={18} />}
          </View>
          <Text
            color={isCompleted ? 'textSecondary' : 'text'}
            weight={isNext ? 'semibold' : 'regular'}
            isFlexible
          >
            {stage.title}
          </Text>
          {stage.completedDate !== null && (
            <Text variant="caption" color="textSecondary">
              {formatShortDate(stage.completedDate, today)}
            </Text>
          )}
          {isNext && <Badge label="Next" color="accent" />}
        </Touchable>
        <StageHandle {...handleProps} />
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  content: { marginRight: -SPACING.md },
  checkbox: {
    flex: 1,
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  circle: {
    width: 28,
    height: 28,
    borderRadius: RADII.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
