import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { useServiceQuery } from '../../../context/service-queries';
import { useSettings } from '../../../context/settings-context';

/** Says why no low-stock notification will come. Renders nothing when one will. */
export function AlertStatusNotice(): ReactNode {
  const { shouldNotifyLowStock } = useSettings();
  const { data: permission } = useServiceQuery(['notificationPermission'], ({ notifications }) =>
    notifications.getPermission(),
  );
  if (shouldNotifyLowStock && permission !== 'denied') return null;
  const settingsName = shouldNotifyLowStock ? 'your phone’s settings' : 'Settings';
  return (
    <Notice
      tone="textSecondary"
      message={`Notifications are off in ${settingsName}, so low stock shows only as a badge.`}
    />
  );
}
