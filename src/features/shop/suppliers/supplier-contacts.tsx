import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { useDialogs } from '../../../components/dialogs/dialog-context';
import { Icon, type IconComponent, IconTile } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import { useServices } from '../../../context/services-context';
import type { Supplier } from '../../../domain/shop/supplier';
import { getPhoneUrl, getWebsiteUrl } from '../../../domain/shop/supplier-links';

/** Renders nothing for a supplier with neither a website nor a phone number. */
export function SupplierContacts({ supplier }: { supplier: Supplier }): ReactNode {
  const websiteUrl = getWebsiteUrl(supplier.website);
  const phoneUrl = getPhoneUrl(supplier.phone);
  if (websiteUrl === null && phoneUrl === null) return null;
  return (
    <ListCard>
      {websiteUrl !== null && (
        <ContactRow icon={Globe} label="Open website" address={supplier.website} url={websiteUrl} />
      )}
      {phoneUrl !== null && (
        <ContactRow icon={Phone} label="Call" address={supplier.phone} url={phoneUrl} />
      )}
    </ListCard>
  );
}

type ContactRowProps = { icon: IconComponent; label: string; address: string; url: string };

function ContactRow({ icon, label, address, url }: ContactRowProps): ReactNode {
  const { openUrl } = useServices();
  const { showMessage } = useDialogs();

  async function openContact(): Promise<void> {
    try {
      await openUrl(url);
    } catch {
      await showMessage('Could not open it', `No app on this device opened ${address}.`);
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={label}
      subtitle={address}
      trailing={<Icon icon={ArrowUpRight} color="textSecondary" size={20} />}
      onPress={openContact}
    />
  );
}
