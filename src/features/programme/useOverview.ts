import { useEffect, useState } from 'react';
import { stage, type Source } from '@/books/bytes';
import { withSummaries, type Business } from '@/books/programme/business';
import { readSummaries, type Refused } from '@/files/programme/summaryFile';
import { longJob } from '@/hooks/longJob';
import { takeFiles } from '@/hooks/takeFile';
import { currentDay } from '@/hooks/today';
import { notifyFailure, useOneAtATime } from '@/hooks/useAction';
import { currentTranslator } from '@/i18n/useTranslator';
import { loadOverview, saveOverview } from '@/store/programme/overview';
import { notify, type Notice } from '@/ui/overlays/overlays';

interface Added {
  businesses: Business[];
  added: number;
  refused: Refused[];
}

function addPicked(held: readonly Business[], sources: Source[]): Promise<Added> {
  const today = currentDay();
  return longJob(currentTranslator().t('overview.reading'), async (report) => {
    const { summaries, refused } = await readSummaries(sources, today, stage(report, 0, 0.9));
    const businesses = withSummaries(held, summaries, today);
    if (summaries.length > 0) await saveOverview(businesses);
    return { businesses, added: summaries.length, refused };
  });
}

export interface Overview {
  /** Undefined while it is being read, and null if it cannot be. */
  businesses: Business[] | null | undefined;
  /** The files of the last pick that did not come in. */
  refused: Refused[];
  closeRefused(): void;
  add(): Promise<unknown>;
  /** Keeps only these. It can be undone. */
  keep(businesses: Business[]): Promise<unknown>;
}

/** The stored overview. The screen shows a change only once it is saved. */
export function useOverview(): Overview {
  const [businesses, setBusinesses] = useState<Business[] | null>();
  const [refused, setRefused] = useState<Refused[]>([]);
  const once = useOneAtATime();
  useEffect(() => {
    loadOverview().then(setBusinesses, () => setBusinesses(null));
  }, []);

  async function add(held: Business[], sources: Source[]): Promise<void> {
    const { t, whole } = currentTranslator();
    notify(null);
    const outcome = await addPicked(held, sources);
    const count = outcome.added;
    setBusinesses(outcome.businesses);
    setRefused(outcome.refused);
    if (count > 0) notify({ text: t('overview.added', { count, number: whole(count) }) });
  }

  const change = (work: () => Promise<void>): Promise<unknown> => once(work).catch(notifyFailure);
  const replace = (next: Business[], notice: Notice): Promise<unknown> =>
    change(async () => {
      await saveOverview(next);
      setBusinesses(next);
      notify(notice);
    });

  return {
    businesses,
    refused,
    closeRefused: () => setRefused([]),
    async add() {
      // A browser may never say that its picker was closed, so the pick itself holds nothing up.
      const sources = await takeFiles({ multiple: true });
      if (businesses && sources.length > 0) await change(() => add(businesses, sources));
    },
    keep(next) {
      const { t } = currentTranslator();
      const action = businesses
        ? {
            label: t('common.undo'),
            testID: 'undo',
            onPress: () => replace(businesses, { text: t('common.undone') }),
          }
        : undefined;
      return replace(next, { text: t('overview.removed'), action });
    },
  };
}
