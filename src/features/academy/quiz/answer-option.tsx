import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContentText } from '../../../components/content-text';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { getTint, RADII, SPACING, useColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';

type AnswerOptionProps = { text: string; isSelected: boolean; onPress: () => void };

export function AnswerOption({ text, isSelected, onPress }: AnswerOptionProps): ReactNode {
  const { accent, surface } = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: getTint(accent), borderColor: accent }
    : { backgroundColor: surface, borderColor: surface };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, colorStyle]}
    >
      <Row>
        <Icon
          icon={isSelected ? CircleDot : Circle}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <ContentText text={text} weight="medium" isFlexible />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 60, padding: SPACING.md, borderWidth: 2, borderRadius: RADII.button },
});
