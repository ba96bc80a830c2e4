import { EMPTY_ITEM_INPUT, type ItemInput } from '../../src/domain/shop/inventory-item';
import { createLibraryChoice } from '../../src/domain/steels/steel-choice';
import { createItem } from '../../src/services/database/inventory-items';
import { createMaintenanceEntry } from '../../src/services/database/maintenance';
import type { Services } from '../../src/services/services';
import { getOffsetDate } from './sample-time';
import { localizeSample } from './sample-units';

type SampleTool = Partial<ItemInput> & {
  history?: { dayOffset: number; action: string; costCents: number | null }[];
};

const BARS: Partial<ItemInput>[] = [
  {
    steel: createLibraryChoice('1084'),
    stock: { lengthMm: 1000, widthMm: 40, thicknessMm: 6 },
    quantity: 3,
    condition: 'new',
    unitPriceCents: 2850,
    millHeatNumber: 'H48213',
    note: 'Ends painted orange.',
  },
  {
    steel: createLibraryChoice('52100'),
    stockShape: 'round',
    stock: { lengthMm: 620, widthMm: 25.4, thicknessMm: 25.4 },
    unitPriceCents: 3100,
  },
  {
    steel: createLibraryChoice('1018'),
    stockShape: 'square',
    stock: { lengthMm: 3000, widthMm: 12, thicknessMm: 12 },
    quantity: 8,
  },
  {
    name: 'Truck leaf spring',
    steel: { id: null, text: 'leaf spring' },
    stock: { lengthMm: 900, widthMm: 60, thicknessMm: 8 },
    quantity: 0,
  },
];

const TOOLS: SampleTool[] = [
  {
    category: 'hammer',
    name: 'Cross-peen',
    size: '1.2 kg',
    history: [{ dayOffset: -80, action: 'New hickory handle', costCents: 1400 }],
  },
  { category: 'tongs', name: 'V-bit bolt tongs', size: '12 mm', quantity: 2, condition: 'worn' },
  { category: 'anvil', name: 'London pattern anvil', size: '92 kg', unitPriceCents: 85_000 },
  {
    category: 'forge',
    name: 'Two-burner gas forge',
    condition: 'needs_repair',
    note: 'Flux has eaten through the floor under the rear burner.',
    history: [
      { dayOffset: -310, action: 'Relined and coated', costCents: 8600 },
      { dayOffset: -150, action: 'New hose and regulator', costCents: 4250 },
      { dayOffset: -21, action: 'Cleaned the jets, tested for leaks', costCents: null },
    ],
  },
  { category: 'grinder', name: 'Belt grinder', size: '2 × 72 in' },
  { category: 'other', name: 'Bench vice', size: '150 mm jaws' },
];

export async function seedSampleInventory(
  services: Services,
  { barSupplierId, toolSupplierId }: { barSupplierId: string; toolSupplierId: string },
): Promise<void> {
  for (const bar of BARS) {
    await createItem(services, {
      ...EMPTY_ITEM_INPUT,
      ...localizeSample(services, bar),
      supplierId: barSupplierId,
    });
  }
  for (const { history = [], ...fields } of TOOLS) {
    const tool = { ...EMPTY_ITEM_INPUT, ...fields, supplierId: toolSupplierId };
    const itemId = await createItem(services, tool);
    for (const { dayOffset, ...entry } of history) {
      const date = getOffsetDate(services, dayOffset);
      await createMaintenanceEntry(services, itemId, {
        ...entry,
        date,
        itemCondition: tool.condition,
      });
    }
  }
}
