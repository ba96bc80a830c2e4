import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import { type ReactNode, useMemo, useState } from 'react';
import { Row } from '../../components/layout';
import { ActionRow } from '../../components/list-row';
import { Text } from '../../components/text';
import type { ContentTopic } from '../../domain/content-topic';
import type { GlossaryTerm } from '../../domain/glossary/glossary';
import { searchGlossary } from '../../domain/glossary/glossary-search';
import { insertLetterHeadings } from '../../domain/glossary/letter-sections';
import { formatCount } from '../../domain/text';
import { LetterSheet } from './letter-sheet';
import { TermList } from './term-list';

type AlphabeticalTermsProps = {
  topic: ContentTopic | null;
  onSelect: (term: GlossaryTerm) => void;
};

export function AlphabeticalTerms({ topic, onSelect }: AlphabeticalTermsProps): ReactNode {
  const terms = useMemo(() => searchGlossary({ query: '', topic }), [topic]);
  const rows = useMemo(() => insertLetterHeadings(terms), [terms]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Each jump remounts the list at `rowIndex`, so the rows before it are never laid out.
  const [jump, setJump] = useState({ key: 0, rowIndex: 0 });

  function jumpToLetter(letter: string): void {
    setJump({ key: jump.key + 1, rowIndex: rows.indexOf(letter) });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Row justify="space-between">
        <Text variant="small" color="textSecondary">
          {formatCount(terms.length, 'term')}
        </Text>
        <ActionRow icon={ArrowDownAZ} label="Go to letter" onPress={() => setIsSheetOpen(true)} />
      </Row>
      <TermList key={jump.key} rows={rows} initialRowIndex={jump.rowIndex} onSelect={onSelect} />
      <LetterSheet
        letters={rows.filter((row) => typeof row === 'string')}
        isOpen={isSheetOpen}
        onSelect={jumpToLetter}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
