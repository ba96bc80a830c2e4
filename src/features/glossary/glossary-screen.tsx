import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip, ChipScroller } from '../../components/chip';
import { GlossaryTermSheet } from '../../components/glossary-term-sheet';
import { Screen } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { useDebouncedValue } from '../../components/use-debounced-value';
import {
  CONTENT_TOPIC_LABELS,
  CONTENT_TOPICS,
  type ContentTopic,
} from '../../domain/content-topic';
import type { GlossaryTerm } from '../../domain/glossary/glossary';
import { AlphabeticalTerms } from './alphabetical-terms';
import { SearchResults } from './search-results';

export function GlossaryScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<ContentTopic | null>(null);
  const [openTerm, setOpenTerm] = useState<GlossaryTerm | null>(null);
  const isTyping = useDebouncedValue(query) !== query;

  function showTerm(term: GlossaryTerm): void {
    Keyboard.dismiss();
    setOpenTerm(term);
  }

  return (
    <Screen title="Glossary" isScrollable={false}>
      <SearchField label="Search terms" query={query} onChange={setQuery} />
      <ChipScroller>
        {[null, ...CONTENT_TOPICS].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={option === null ? 'All' : CONTENT_TOPIC_LABELS[option]}
            isSelected={option === topic}
            onPress={() => setTopic(option)}
          />
        ))}
      </ChipScroller>
      {query.trim() === '' ? (
        <AlphabeticalTerms key={topic} topic={topic} onSelect={showTerm} />
      ) : (
        <SearchResults
          filter={{ query, topic }}
          isTyping={isTyping}
          onSelect={showTerm}
          onClearQuery={() => setQuery('')}
          onClearTopic={() => setTopic(null)}
        />
      )}
      {openTerm && <GlossaryTermSheet term={openTerm} onChange={setOpenTerm} />}
    </Screen>
  );
}
