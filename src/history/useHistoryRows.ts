import { useEffect, useMemo, useState } from 'react';
import type { Stage } from '../../domain/inputs';
import { useEntries } from '../../hooks/useAccountData';
import { underMonths } from '../../services/history/grouping';
import { matches, prepareSearch, termsOf } from '../../services/history/search';

export interface HistoryView {
  query: string;
  stage: Stage | null;
  oldestFirst: boolean;
}

export function useHistoryRows() {
  const entries = useEntries();
  const [view, setView] = useState<HistoryView>({
    query: '',
    stage: null,
    oldestFirst: false,
  });
  const { query, stage, oldestFirst } = view;
  const terms = useMemo(() => termsOf(query), [query]);

  useEffect(() => {
    const indexing = new AbortController();
    void prepareSearch(entries, indexing.signal);
    return () => indexing.abort();
  }, [entries]);

  const rows = useMemo(() => {
    const found = entries.filter(
      entry => (!stage || entry.stage === stage) && matches(entry, terms),
    );
    return underMonths(oldestFirst ? found.reverse() : found);
  }, [entries, terms, stage, oldestFirst]);

  return {
    rows,
    terms,
    view,
    setView,
    isEmpty: entries.length === 0,
  };
}
