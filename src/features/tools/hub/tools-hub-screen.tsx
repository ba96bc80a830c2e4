import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListCard } from '../../../components/card';
import { IconTile } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import type { ColourScale } from '../../../domain/tools/colour-scale';
import { HEAT_RANGE_C, HEAT_SWATCHES } from '../../../domain/tools/heat-colours';
import { TEMPER_BANDS, TEMPER_RANGE_C } from '../../../domain/tools/temper-colours';
import type { Range } from '../../../domain/units/units';
import { ColourStrip } from '../colours/colour-strip';
import { TOOL_GROUPS } from './tool-groups';

export function ToolsHubScreen(): ReactNode {
  return (
    <Screen variant="tab" title="Tools">
      <Row align="stretch">
        <ColourCard
          title="Heat colours"
          subtitle="Read the glow"
          scale={HEAT_SWATCHES}
          rangeC={HEAT_RANGE_C}
          href="/tools/heat-colours"
        />
        <ColourCard
          title="Temper colours"
          subtitle="Straw to blue"
          scale={TEMPER_BANDS}
          rangeC={TEMPER_RANGE_C}
          href="/tools/temper-colours"
        />
      </Row>
      {TOOL_GROUPS.map((group) => (
        <Section key={group.title} title={group.title}>
          <ListCard>
            {group.tools.map(({ title, subtitle, icon, href }) => (
              <ListRow
                key={href}
                title={title}
                subtitle={subtitle}
                leading={<IconTile icon={icon} />}
                onPress={() => router.navigate(href)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

type ColourCardProps = {
  title: string;
  subtitle: string;
  scale: ColourScale;
  rangeC: Range;
  href: string;
};

function ColourCard({ title, subtitle, scale, rangeC, href }: ColourCardProps): ReactNode {
  return (
    <Card onPress={() => router.navigate(href)} style={styles.card}>
      <ColourStrip scale={scale} rangeC={rangeC} height={72} />
      <Column gap="none" style={styles.caption}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'flex-start', gap: 0, padding: 0, overflow: 'hidden' },
  caption: { padding: SPACING.md, paddingRight: SPACING.xs },
});
