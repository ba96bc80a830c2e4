import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { FormScreen } from '../../../components/form/form-screen';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useServiceMutation } from '../../../context/service-queries';
import {
  createBarCutDraft,
  createBarCutSchema,
  getCuttableLengthMm,
} from '../../../domain/shop/bar-cut';
import type { InventoryItem } from '../../../domain/shop/inventory-item';
import { cutBar } from '../../../services/database/bar-cuts';
import { ItemDrawing } from '../drawings/shop-drawing';
import { useItem } from '../shop-queries';
import { BarCutFields } from './bar-cut-fields';

export function BarCutScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <RecordLoader query={useItem(itemId)} noun="bar">
      {(bar) =>
        getCuttableLengthMm(bar) === null ? <NothingToCut bar={bar} /> : <BarCutForm bar={bar} />
      }
    </RecordLoader>
  );
}

function BarCutForm({ bar }: { bar: InventoryItem }): ReactNode {
  const form = useForm({
    resolver: zodResolver(createBarCutSchema(bar)),
    defaultValues: createBarCutDraft(bar),
  });
  const saveCut = useServiceMutation(cutBar);
  return (
    <FormScreen
      title="Cut a piece"
      form={form}
      saveLabel="Cut and start the piece"
      onSave={(input) => saveCut(bar.id, input)}
      onSaved={(projectId) => router.replace(`/projects/${projectId}`)}
    >
      <BarCutFields bar={bar} />
    </FormScreen>
  );
}

function NothingToCut({ bar }: { bar: InventoryItem }): ReactNode {
  return (
    <Screen variant="modal" title="Cut a piece" isScrollable={false}>
      <EmptyState
        drawing={<ItemDrawing item={bar} size={148} />}
        title="Nothing to cut from"
        message="A cut needs at least one bar with a length."
        action={
          <Button label="Edit item" onPress={() => router.replace(`/inventory/${bar.id}/edit`)} />
        }
      />
    </Screen>
  );
}
