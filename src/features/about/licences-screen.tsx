import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Screen } from '../../components/screen';
import { ScrollPane } from '../../components/scroll-pane';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import licences from '../../domain/content/licences.json';
import { Credit } from './credit';

type Licence = (typeof licences)[number];

export function LicencesScreen(): ReactNode {
  return (
    <Screen title="Licences">
      <Text color="textSecondary">Pritchel is built with these fonts and libraries.</Text>
      {licences.map((licence) => (
        <LicenceSection key={licence.name} {...licence} />
      ))}
    </Screen>
  );
}

function LicenceSection({ name, text, notices }: Licence): ReactNode {
  const [isTextOpen, setIsTextOpen] = useState(false);
  return (
    <Section title={name}>
      <Card>
        {notices.map(({ packages, copyright }) => (
          <Credit key={copyright} title={packages.join(', ')} detail={copyright} />
        ))}
        <Button
          label="Read the licence"
          variant="secondary"
          icon={FileText}
          onPress={() => setIsTextOpen(true)}
        />
      </Card>
      <Sheet title={name} isOpen={isTextOpen} isFullHeight onClose={() => setIsTextOpen(false)}>
        <ScrollPane>
          <Text variant="small">{text}</Text>
        </ScrollPane>
      </Sheet>
    </Section>
  );
}
