import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../../components/banner';
import { ListCard } from '../../../components/card';
import { PickerRow } from '../../../components/form/picker-row';
import { Screen } from '../../../components/screen';
import { SteelPickerSheet } from '../../../components/steel-picker-sheet';
import { isHardenable } from '../../../domain/steels/steel';
import { findSteel, getSteel } from '../../../domain/steels/steel-library';
import { TemperCalculator } from './temper-calculator';
import type { TemperMode } from './temper-modes';

export function TemperScreen(): ReactNode {
  const { steelId } = useLocalSearchParams<{ steelId?: string }>();
  const steel = findSteel(steelId) ?? getSteel('1084');
  const [mode, setMode] = useState<TemperMode>('hardness');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const steelRow = (
    <PickerRow label="Steel" valueText={steel.grade} onPress={() => setIsPickerOpen(true)} />
  );

  return (
    <Screen title="Temper for hardness">
      {isHardenable(steel) ? (
        <TemperCalculator
          key={steel.id}
          steel={steel}
          steelRow={steelRow}
          mode={mode}
          onChangeMode={setMode}
        />
      ) : (
        <>
          <Banner
            tone="info"
            title="Nothing to temper"
            message={`${steel.grade} has too little carbon to harden. Choose another steel.`}
          />
          <ListCard>{steelRow}</ListCard>
        </>
      )}
      <SteelPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelectSteel={({ id }) => router.setParams({ steelId: id })}
      />
    </Screen>
  );
}
