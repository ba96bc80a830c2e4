import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import type { IconComponent } from '../../components/icon';
import type { StepType } from '../../domain/heat-treatment/step';

export const STEP_ICONS: Record<StepType, IconComponent> = {
  normalize: Repeat,
  anneal: Hourglass,
  preheat: Thermometer,
  austenitize: Flame,
  quench: Droplets,
  cold_treatment: Snowflake,
  temper: Timer,
};
