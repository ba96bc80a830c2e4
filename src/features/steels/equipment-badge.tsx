import type { ReactNode } from 'react';
import { Badge } from '../../components/badge';
import type { Steel } from '../../domain/steels/steel';

export function getEquipmentLabel({ hardening }: Steel): string {
  if (!hardening) return 'Does not harden';
  return hardening.isForgeHardenable ? 'Hardens from a forge' : 'Needs a kiln';
}

export function EquipmentBadge({ steel }: { steel: Steel }): ReactNode {
  const color = steel.hardening?.isForgeHardenable ? 'success' : 'info';
  return <Badge label={getEquipmentLabel(steel)} color={steel.hardening ? color : undefined} />;
}
