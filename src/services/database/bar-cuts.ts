import { getWorkshopTax } from '../../domain/commissions/workshop-details';
import {
  applyBarCut,
  type BarCutInput,
  buildCutProjectInput,
  planBarCut,
} from '../../domain/shop/bar-cut';
import type { Services } from '../services';
import { getWorkshopDetails } from '../workshop-details';
import { replaceEstimateTax } from './client-details';
import { insertItem, selectRequiredItem, updateItemRow } from './inventory-items';
import { insertProject } from './projects';

/** Shortens one bar and creates a project from the piece, in one transaction. Returns the project's id. */
export async function cutBar(
  services: Services,
  itemId: string,
  input: BarCutInput,
): Promise<string> {
  const tax = getWorkshopTax(await getWorkshopDetails(services));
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
    const projectId = await insertProject(
      transaction,
      services,
      buildCutProjectInput(bar, cut, input),
    );
    if (input.shouldAddEstimateLine) await replaceEstimateTax(transaction, projectId, tax);
    return projectId;
  });
}
