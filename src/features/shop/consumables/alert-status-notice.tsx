import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { useSettings } from '../../../context/settings-context';
import { useNotificationPermission } from '../../../context/use-notification-permission';

/** Says why no low-stock notification will come. Renders nothing when one will. */
export function AlertStatusNotice(): ReactNode {
  const { shouldNotifyLowStock } = useSettings();
  const { data: permission } = useNotificationPermission();
  if (shouldNotifyLowStock && permission !== 'denied') return null;
  const settingsName = shouldNotifyLowStock ? 'your phone’s settings' : 'Settings';
  return (
    <Notice
      tone="textSecondary"
      message={`Notifications are off in ${settingsName}, so low stock shows only as a badge.`}
    />
  );
}
