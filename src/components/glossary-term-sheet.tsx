import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../context/use-formatter';
import { CONTENT_TOPIC_LABELS } from '../domain/content-topic';
import { getRelatedTerms, type GlossaryTerm } from '../domain/glossary/glossary';
import { Badge } from './badge';
import { Row } from './layout';
import { Section } from './section';
import { Sheet } from './sheet';
import { Text } from './text';
import { RADII, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

type GlossaryTermSheetProps = {
  term: GlossaryTerm;
  /** Receives the related term that was pressed, or null when the sheet is dismissed. */
  onChange: (term: GlossaryTerm | null) => void;
};

export function GlossaryTermSheet({ term, onChange }: GlossaryTermSheetProps): ReactNode {
  const { formatContentText } = useFormatter();
  const colors = useColors();
  return (
    <Sheet title={term.name} isOpen onClose={() => onChange(null)}>
      <Row>
        <Badge label={CONTENT_TOPIC_LABELS[term.topic]} />
      </Row>
      <Text>{formatContentText(term.definition)}</Text>
      <Section title="Related">
        <Row gap="sm" shouldWrap>
          {getRelatedTerms(term).map((relatedTerm) => (
            <Touchable
              key={relatedTerm.id}
              onPress={() => onChange(relatedTerm)}
              style={[styles.relatedTerm, { backgroundColor: colors.surfaceRaised }]}
            >
              <Text variant="small" weight="medium">
                {relatedTerm.name}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  relatedTerm: { borderRadius: RADII.pill, paddingHorizontal: SPACING.lg },
});
