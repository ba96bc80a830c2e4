import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Cog from 'lucide-react-native/icons/cog';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Glasses from 'lucide-react-native/icons/glasses';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Skull from 'lucide-react-native/icons/skull';
import Wind from 'lucide-react-native/icons/wind';
import type { IconComponent } from '../../components/icon';
import type { HazardId } from '../../domain/safety/safety';

export const HAZARD_ICONS: Record<HazardId, IconComponent> = {
  'carbon-monoxide': CloudAlert,
  'coated-steel': Skull,
  'quench-oil': Flame,
  burns: Hand,
  eyes: Glasses,
  machines: Cog,
  dust: Wind,
  'gas-forge': Cylinder,
  chemicals: FlaskConical,
  'noise-and-heat': HeartPulse,
};
