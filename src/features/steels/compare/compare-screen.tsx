import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { ScrollPane } from '../../../components/scroll-pane';
import { SteelPickerSheet } from '../../../components/steel-picker-sheet';
import { Text } from '../../../components/text';
import { type ColorName, RADII, SPACING, useColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { isHardenable, type Steel } from '../../../domain/steels/steel';
import { findSteel, getSteel } from '../../../domain/steels/steel-library';
import { TemperingCard } from '../chart/tempering-card';
import { CompositionCard } from '../composition-card';
import { ComparisonTable } from './comparison-table';

type Side = { steel: Steel; color: ColorName };

export function CompareScreen(): ReactNode {
  const { firstId, secondId } = useLocalSearchParams<{ firstId?: string; secondId?: string }>();
  const firstSteel = findSteel(firstId) ?? getSteel('1084');
  const secondSteel = findSteel(secondId) ?? getSteel(firstSteel.id === '1084' ? '52100' : '1084');
  const first: Side = { steel: firstSteel, color: 'accent' };
  const second: Side = { steel: secondSteel, color: 'info' };
  const hardenableSides = [first, second].flatMap(({ steel, color }) =>
    isHardenable(steel) ? [{ steel, color }] : [],
  );

  return (
    <Screen title="Compare steels" isScrollable={false}>
      <Row gap="sm">
        <SidePicker
          label="First steel"
          side={first}
          onSelect={({ id }) => router.setParams({ firstId: id, secondId: secondSteel.id })}
        />
        <SidePicker
          label="Second steel"
          side={second}
          onSelect={({ id }) => router.setParams({ secondId: id })}
        />
      </Row>
      <ScrollPane>
        <TemperingCard series={hardenableSides} />
        <ComparisonTable steels={[firstSteel, secondSteel]} />
        <CompositionCard series={[first, second]} />
      </ScrollPane>
    </Screen>
  );
}

type SidePickerProps = { label: string; side: Side; onSelect: (steel: Steel) => void };

function SidePicker({ label, side: { steel, color }, onSelect }: SidePickerProps): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${steel.grade}`}
        onPress={() => setIsOpen(true)}
        style={[styles.picker, { backgroundColor: colors.surface }]}
      >
        <Text variant="section" color={color} isFlexible>
          {steel.grade}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={20} />
      </Touchable>
      <SteelPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onSelectSteel={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.button,
  },
});
