import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/use-formatter';
import type { LineSuggestion } from '../../domain/commissions/line-suggestions';
import { joinDetails } from '../../domain/text';
import { Icon, type IconComponent, IconTile } from '../icon';
import { ListRow } from '../list-row';

type SourceDisplay = {
  icon: IconComponent;
  title: string;
  quantitySuffix: string;
  emptyText: string;
};

const SOURCE_DISPLAYS: Record<LineSuggestion['source'], SourceDisplay> = {
  labour: {
    icon: Clock,
    title: 'Add labour',
    quantitySuffix: 'logged',
    emptyText: 'No time logged yet',
  },
  steel: {
    icon: Weight,
    title: 'Add steel',
    quantitySuffix: 'of stock',
    emptyText: 'No stock size yet',
  },
  fuel: {
    icon: Flame,
    title: 'Add fuel',
    quantitySuffix: 'at the forge',
    emptyText: 'No forge time yet',
  },
};

type LineSuggestionRowProps = { suggestion: LineSuggestion; onPress: () => void };

export function LineSuggestionRow({ suggestion, onPress }: LineSuggestionRowProps): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  const { icon, title, quantitySuffix, emptyText } = SOURCE_DISPLAYS[suggestion.source];
  const { quantity, unit, unitCostCents } = suggestion.line;
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={joinDetails([
        quantity === null ? emptyText : `${formatNumber(quantity, 3)} ${unit} ${quantitySuffix}`,
        unitCostCents !== null && `${formatMoney(unitCostCents)}/${unit}`,
      ])}
      trailing={<Icon icon={Plus} color="accent" />}
      onPress={onPress}
    />
  );
}
