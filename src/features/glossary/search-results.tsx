import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { NoResults } from '../../components/empty-state';
import { Text } from '../../components/text';
import type { GlossaryTerm } from '../../domain/glossary/glossary';
import {
  type GlossaryFilter,
  searchGlossary,
  suggestGlossaryTerms,
} from '../../domain/glossary/glossary-search';
import { formatCount } from '../../domain/text';
import { TermList } from './term-list';

type SearchResultsProps = {
  filter: GlossaryFilter;
  isTyping: boolean;
  onSelect: (term: GlossaryTerm) => void;
  onClearQuery: () => void;
  onClearTopic: () => void;
};

/** Shows substring matches and, only when there are none and typing has paused, fuzzy matches. */
export function SearchResults({
  filter,
  isTyping,
  onSelect,
  onClearQuery,
  onClearTopic,
}: SearchResultsProps): ReactNode {
  const matches = searchGlossary(filter);
  const hasMatches = matches.length > 0;
  if (!hasMatches && isTyping) return null;

  const terms = hasMatches ? matches : suggestGlossaryTerms(filter);
  if (terms.length > 0) {
    return (
      <>
        <Text variant="small" color="textSecondary">
          {hasMatches
            ? formatCount(terms.length, 'match', 'matches')
            : 'No exact match. Did you mean:'}
        </Text>
        {/* The key returns the list to its best match when the filter changes. */}
        <TermList key={`${filter.topic}:${terms[0]?.id}`} rows={terms} onSelect={onSelect} />
      </>
    );
  }
  return filter.topic === null ? (
    <NoResults
      message="Try a shorter word, or another name for it."
      action={<Button label="Show all terms" variant="secondary" onPress={onClearQuery} />}
    />
  ) : (
    <NoResults
      message="It may be under another topic."
      action={<Button label="Search all topics" variant="secondary" onPress={onClearTopic} />}
    />
  );
}
