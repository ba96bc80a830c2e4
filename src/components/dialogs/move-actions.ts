import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { MenuAction } from './dialog-content';

/** Returns the menu's "Move up" and "Move down" actions that apply to the item at `index`. */
export function getMoveActions(
  index: number,
  itemCount: number,
  moveItem: (fromIndex: number, toIndex: number) => void,
): MenuAction[] {
  const moveUp = { label: 'Move up', icon: ArrowUp, onSelect: () => moveItem(index, index - 1) };
  const moveDown = {
    label: 'Move down',
    icon: ArrowDown,
    onSelect: () => moveItem(index, index + 1),
  };
  return [...(index > 0 ? [moveUp] : []), ...(index < itemCount - 1 ? [moveDown] : [])];
}
