import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../card';
import { ActionRow } from '../list-row';

type FoldedSectionProps = { label: string; isInitiallyOpen: boolean; children: ReactNode };

/** Hides rare fields behind one row. It never folds again, so it cannot hide input or an error. */
export function FoldedSection({ label, isInitiallyOpen, children }: FoldedSectionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (isOpen) return children;
  return (
    <ListCard>
      <ActionRow icon={Plus} label={label} onPress={() => setIsOpen(true)} />
    </ListCard>
  );
}
