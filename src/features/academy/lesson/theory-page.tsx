import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { ContentText } from '../../../components/content-text';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { formatLevel, type Lesson } from '../../../domain/academy/curriculum';
import { loadLessonContent, type TheorySection } from '../../../domain/academy/lesson-content';
import { joinDetails } from '../../../domain/text';
import { LessonLinks } from './lesson-links';

export function TheoryPage({ lesson }: { lesson: Lesson }): ReactNode {
  const content = loadLessonContent(lesson.id);
  return (
    <>
      <Column gap="xs">
        <Text variant="caption" color="accent">
          {joinDetails([formatLevel(lesson.level), `Lesson ${lesson.id}`])}
        </Text>
        <Text role="heading" variant="title">
          {lesson.title}
        </Text>
        <Text color="textSecondary">{content.summary}</Text>
      </Column>
      {content.theory.map((section) => (
        <TheorySectionView key={section.heading} section={section} />
      ))}
      <LessonLinks content={content} />
    </>
  );
}

function TheorySectionView({ section }: { section: TheorySection }): ReactNode {
  return (
    <Column style={styles.section}>
      <Text role="heading" variant="heading">
        {section.heading}
      </Text>
      {section.paragraphs.map((paragraph) => (
        <ContentText key={paragraph} text={paragraph} style={styles.paragraph} />
      ))}
      <Card style={styles.exercise}>
        <Row gap="sm">
          <Icon icon={Hammer} color="accent" size={18} />
          <Text variant="small" weight="semibold" color="accent">
            Try it
          </Text>
        </Row>
        <ContentText text={section.exercise} />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md },
  paragraph: { lineHeight: 25 },
  exercise: { gap: SPACING.xs },
});
