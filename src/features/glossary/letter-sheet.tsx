import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { RADII, useColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';

type LetterSheetProps = {
  letters: string[];
  isOpen: boolean;
  onSelect: (letter: string) => void;
  onClose: () => void;
};

export function LetterSheet({ letters, isOpen, onSelect, onClose }: LetterSheetProps): ReactNode {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <Sheet title="Go to letter" isOpen={isOpen} onClose={onClose}>
      <Row gap="sm" shouldWrap>
        {letters.map((letter) => (
          <Touchable
            key={letter}
            onPress={() => onSelect(letter)}
            style={[styles.letter, { backgroundColor }]}
          >
            <Text variant="heading" align="center">
              {letter}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  letter: { minWidth: 52, minHeight: 52, borderRadius: RADII.field },
});
