import { router } from 'expo-router';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { IconTile } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { isHardenable, type Steel } from '../../../domain/steels/steel';

const FORGING_TOOLS = [{ title: 'Heat colours', icon: Flame, pathname: '/tools/heat-colours' }];
const HARDENING_TOOLS = [
  { title: 'Temper for hardness', icon: Gauge, pathname: '/tools/temper-for-hardness' },
  { title: 'Quench comparison', icon: Droplets, pathname: '/tools/quench' },
];

export function ToolLinks({ steel }: { steel: Steel }): ReactNode {
  const tools = isHardenable(steel) ? [...HARDENING_TOOLS, ...FORGING_TOOLS] : FORGING_TOOLS;
  return (
    <Section title={`Tools for ${steel.grade}`}>
      <ListCard>
        {tools.map(({ title, icon, pathname }) => (
          <ListRow
            key={pathname}
            title={title}
            leading={<IconTile icon={icon} />}
            onPress={() => router.navigate({ pathname, params: { steelId: steel.id } })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
