import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import Library from 'lucide-react-native/icons/library';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Merge from 'lucide-react-native/icons/merge';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Percent from 'lucide-react-native/icons/percent';
import Shell from 'lucide-react-native/icons/shell';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Weight from 'lucide-react-native/icons/weight';
import type { IconComponent } from '../../../components/icon';

type ToolLink = { title: string; subtitle: string; icon: IconComponent; href: string };

export const TOOL_GROUPS: { title: string; tools: ToolLink[] }[] = [
  {
    title: 'At the forge',
    tools: [
      {
        title: 'Steel mass',
        subtitle: 'What a bar weighs',
        icon: Weight,
        href: '/tools/steel-mass',
      },
      {
        title: 'Starting stock',
        subtitle: 'How much to cut',
        icon: MoveHorizontal,
        href: '/tools/starting-stock',
      },
      {
        title: 'Forge weld',
        subtitle: 'Heat and flux for two steels',
        icon: Merge,
        href: '/tools/forge-weld',
      },
      { title: 'Damascus', subtitle: 'Layers and yield', icon: Layers, href: '/tools/damascus' },
      { title: 'Fuel', subtitle: 'What the fire costs', icon: Fuel, href: '/tools/fuel' },
    ],
  },
  {
    title: 'Heat treatment',
    tools: [
      {
        title: 'Schedules',
        subtitle: 'By steel family',
        icon: ListOrdered,
        href: '/tools/schedules',
      },
      {
        title: 'Quench comparison',
        subtitle: 'Speed against crack risk',
        icon: Droplets,
        href: '/tools/quench',
      },
      {
        title: 'Temper for hardness',
        subtitle: 'Pick an HRC, get a temperature',
        icon: Gauge,
        href: '/tools/temper-for-hardness',
      },
      {
        title: 'Steel library',
        subtitle: 'Every grade and its figures',
        icon: Library,
        href: '/steels',
      },
    ],
  },
  {
    title: 'At the grinder',
    tools: [
      {
        title: 'Bevel',
        subtitle: 'Four grinds, drawn to scale',
        icon: TriangleRight,
        href: '/tools/bevel',
      },
      {
        title: 'Edge angles',
        subtitle: 'By what the edge must cut',
        icon: DraftingCompass,
        href: '/tools/edge-angles',
      },
      {
        title: 'Stock removal',
        subtitle: 'How much you ground away',
        icon: Percent,
        href: '/tools/stock-removal',
      },
    ],
  },
  {
    title: 'Ornamental work',
    tools: [
      {
        title: 'Rings and scrolls',
        subtitle: 'The length before bending',
        icon: Shell,
        href: '/tools/rings-and-scrolls',
      },
      {
        title: 'Bar spacing',
        subtitle: 'Even gaps in a railing',
        icon: Fence,
        href: '/tools/bar-spacing',
      },
    ],
  },
];
