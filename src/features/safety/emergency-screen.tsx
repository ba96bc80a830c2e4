import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/banner';
import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Sheet } from '../../components/sheet';
import { type Emergency, HAZARDS } from '../../domain/safety/safety';
import { EmergencySteps } from './emergency-steps';
import { HAZARD_ICONS } from './hazard-icons';

export function EmergencyScreen(): ReactNode {
  const [openEmergency, setOpenEmergency] = useState<Emergency | null>(null);
  return (
    <Screen title="In an emergency">
      <Banner
        tone="danger"
        title="If in doubt, call first"
        message="Ring your emergency number and do as they say. These steps are general first aid, not medical advice."
      />
      <ListCard>
        {HAZARDS.map(({ id, emergency }) => (
          <ListRow
            key={id}
            title={emergency.title}
            leading={<IconTile icon={HAZARD_ICONS[id]} color="danger" />}
            onPress={() => setOpenEmergency(emergency)}
          />
        ))}
      </ListCard>
      {openEmergency && (
        <Sheet title={openEmergency.title} isOpen onClose={() => setOpenEmergency(null)}>
          <EmergencySteps steps={openEmergency.steps} />
        </Sheet>
      )}
    </Screen>
  );
}
