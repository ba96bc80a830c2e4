import { type Consumable, formatRemainingAmount } from '../domain/shop/consumable';
import type { Services } from './services';
import { getSettings } from './settings';

/** Does nothing when the setting is off or permission is denied. The first call shows the permission prompt. */
export async function notifyLowStock(services: Services, consumable: Consumable): Promise<void> {
  const { notifications, locale } = services;
  if (!(await getSettings(services)).shouldNotifyLowStock) return;
  if ((await notifications.requestPermission()) !== 'granted') return;

  const advice =
    consumable.supplierName === null
      ? 'Time to reorder'
      : `Reorder from ${consumable.supplierName}`;
  await notifications.schedule({
    id: `low-stock-${consumable.id}`,
    channel: 'low_stock',
    title: `Running low: ${consumable.name}`,
    body: `${formatRemainingAmount(consumable, locale.decimalSeparator)}. ${advice}.`,
    route: `/consumables/${consumable.id}`,
    trigger: { type: 'immediate' },
  });
}
