import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { type DrawingSubject, ShopDrawing } from './drawings/shop-drawing';

type RecordListScreenProps<Counts> = {
  title: string;
  addLabel: string;
  onAdd: () => void;
  emptyState: { subject: DrawingSubject; title: string; message: string };
  countsQuery: UseQueryResult<Counts>;
  children: (counts: Counts) => ReactNode;
};

/** The frame of a list that the user adds to. It shows `children` once there is a record. */
export function RecordListScreen<Counts extends { total: number }>({
  title,
  addLabel,
  onAdd,
  emptyState,
  countsQuery,
  children,
}: RecordListScreenProps<Counts>): ReactNode {
  const hasRecords = (countsQuery.data?.total ?? 0) > 0;
  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        hasRecords && <IconButton icon={Plus} label={addLabel} variant="primary" onPress={onAdd} />
      }
    >
      <QueryView query={countsQuery}>
        {(counts) =>
          hasRecords ? (
            children(counts)
          ) : (
            <EmptyState
              drawing={<ShopDrawing subject={emptyState.subject} size={148} />}
              title={emptyState.title}
              message={emptyState.message}
              action={<Button icon={Plus} label={addLabel} onPress={onAdd} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
