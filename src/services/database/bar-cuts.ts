import {
  applyBarCut,
  type BarCutInput,
  buildCutProjectInput,
  planBarCut,
} from '../../domain/shop/bar-cut';
import type { Services } from '../services';
import { insertItem, selectRequiredItem, updateItemRow } from './inventory-items';
import { insertProject } from './projects';

/** Shortens one bar and creates a project from the piece, in one transaction. Returns the project's id. */
export function cutBar(services: Services, itemId: string, input: BarCutInput): Promise<string> {
  return services.database.runTransaction(async (transaction) => {
    const bar = await selectRequiredItem(transaction, itemId);
    const cut = planBarCut(bar, input.lengthMm);
    if (cut === null) {
      throw new Error(
        `Cut exceeds the stock: lengthMm=${input.lengthMm}; barLengthMm=${bar.stock.lengthMm}; quantity=${bar.quantity}`,
      );
    }
    const { updatedBar, offcut } = applyBarCut(bar, cut);
    await updateItemRow(transaction, itemId, updatedBar);
    if (offcut !== null) await insertItem(transaction, services, offcut);
    return insertProject(transaction, services, buildCutProjectInput(bar, cut, input));
  });
}
