import { router } from 'expo-router';
import Anvil from 'lucide-react-native/icons/anvil';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { Card, ListCard } from '../../components/card';
import { useReportedMutation } from '../../components/dialogs/use-reported-mutation';
import { ChoiceInput } from '../../components/form/choice-field';
import { PickerRow } from '../../components/form/picker-row';
import { TextPromptSheet } from '../../components/form/text-prompt-sheet';
import { IconTile } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useServiceMutation } from '../../context/service-queries';
import { useSettings } from '../../context/settings-context';
import { currencySymbolSchema } from '../../domain/settings';
import { updateSettings } from '../../services/settings';
import { NotificationsSection } from './notifications-section';
import { StorageSection } from './storage-section';

const UNIT_SYSTEM_LABELS = { metric: 'Metric · mm, °C', imperial: 'Imperial · in, °F' };
const THEME_LABELS = { system: 'Match phone', dark: 'Dark', light: 'Light' };

export function SettingsScreen({ backupCard }: { backupCard: ReactNode }): ReactNode {
  return (
    <Screen title="Settings">
      <Section title="Your journal">
        {backupCard}
        <WorkshopLinksCard />
      </Section>
      <DisplaySections />
      <NotificationsSection />
      <StorageSection />
      <Section title="About">
        <ListCard>
          <ListRow
            title="About Pritchel"
            subtitle="Version, privacy, credits, licences"
            leading={<IconTile icon={Info} />}
            onPress={() => router.navigate('/settings/about')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

function WorkshopLinksCard(): ReactNode {
  return (
    <ListCard>
      <ListRow
        title="Workshop details"
        subtitle="Name, mark and rates for quotes"
        leading={<IconTile icon={Anvil} />}
        onPress={() => router.navigate('/settings/workshop/edit')}
      />
      <ListRow
        title="Export to a spreadsheet"
        subtitle="Your records as CSV files"
        leading={<IconTile icon={FileSpreadsheet} />}
        onPress={() => router.navigate('/settings/csv-export')}
      />
    </ListCard>
  );
}

function DisplaySections(): ReactNode {
  const settings = useSettings();
  const changeSettings = useReportedMutation(updateSettings);
  return (
    <>
      <Section title="Units">
        <Card>
          <ChoiceInput
            label="Units"
            isLabelHidden
            options={UNIT_SYSTEM_LABELS}
            value={settings.unitSystem}
            onChange={(unitSystem) => changeSettings({ unitSystem })}
          />
          <Text variant="small" color="textSecondary">
            Switching never changes a saved figure. Inch fields take fractions, such as 3/16 or
            1-1/2.
          </Text>
        </Card>
        <CurrencyCard />
      </Section>
      <Section title="Theme">
        <Card>
          <ChoiceInput
            label="Theme"
            isLabelHidden
            options={THEME_LABELS}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Card>
      </Section>
    </>
  );
}

function CurrencyCard(): ReactNode {
  const { currencySymbol } = useSettings();
  const saveSettings = useServiceMutation(updateSettings);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard>
        <PickerRow
          label="Currency symbol"
          valueText={currencySymbol}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && (
        <TextPromptSheet
          title="Currency symbol"
          label="Symbol"
          initialText={currencySymbol}
          schema={currencySymbolSchema}
          onSave={(symbol) => saveSettings({ currencySymbol: symbol })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
