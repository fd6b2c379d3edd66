import { useEffect, useState, type ReactElement } from 'react';
import { useLiveSoon } from '@/hooks/book';
import { searchTotal, type EntrySearch } from '@/store/queries/entrySearch';
import { Card } from '@/ui/Layout';
import { Totals } from './Totals';

/** Longer than the gap between two letters, so that adding up never holds up the next one's rows. */
const PAUSE_MS = 400;

function Added({ search }: { search: EntrySearch }): ReactElement {
  const total = useLiveSoon(searchTotal, search);
  return <Totals total={total} types={search.types} />;
}

/** Give it a key that changes with the search. It keeps its room while it waits, so that the rows do not jump. */
export function SearchTotal({ search }: { search: EntrySearch }): ReactElement {
  const [paused, setPaused] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Card flush>
      {paused ? <Added search={search} /> : <Totals total={undefined} types={search.types} />}
    </Card>
  );
}
