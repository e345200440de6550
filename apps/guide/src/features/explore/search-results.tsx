import { selectTranslation } from '@trails/content';
import { memo, useMemo } from 'react';
import { useTranslator } from '../../i18n/language-context';
import { LoadingState } from '../../ui/loading-state';
import { Text } from '../../ui/text';
import { PlaceList, PlaceRow } from './place-list';
import type { Place } from './places';
import { searchPlaces, type IndexedPlace } from './search';
import { parseQuery, type SearchTerm } from './search-terms';
import { findSnippet } from './snippet';

const ResultRow = memo(function ResultRow({ trail, point, terms }: Place & { terms: SearchTerm[] }) {
  const { language } = useTranslator();
  const detail = findSnippet(point, terms, language) ?? selectTranslation(trail.title, language);
  return <PlaceRow trail={trail} point={point} detail={detail?.value} detailLanguage={detail?.language} />;
});

interface SearchResultsProps {
  /** Null while it is being built. */
  index: IndexedPlace[] | null;
  query: string;
}

export const SearchResults = memo(function SearchResults({ index, query }: SearchResultsProps) {
  const { formatMessage, language } = useTranslator();
  const terms = useMemo(() => parseQuery(query), [query]);
  if (!index) return <LoadingState />;

  const results = searchPlaces(index, terms, language);
  const count = results.length;
  const header = (
    <>
      <Text role="status" aria-live="polite" variant="subheading">
        {count > 0 ? formatMessage('explore.resultCount', { count }) : formatMessage('explore.noResults')}
      </Text>
      {count === 0 && <Text color="textMuted">{formatMessage('explore.noResultsHint')}</Text>}
    </>
  );
  return (
    <PlaceList
      header={header}
      places={results}
      renderPlace={({ trail, point }) => <ResultRow trail={trail} point={point} terms={terms} />}
    />
  );
});
