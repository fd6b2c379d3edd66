import Lightbulb from '@icons/lightbulb';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { monthOf, type Day } from '@/books/calendar/day';
import { useBook } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useAction } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import type { Book } from '@/store/database/book';
import type { Tip } from '@/store/queries/tips';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Callout } from '@/ui/Status';

/** A tip is worked out once Home has been still this long, so that it never holds up a figure or a sale. */
const IDLE_MS = 1500;

async function findTip(book: Book, today: Day): Promise<Tip | null> {
  const { tipFor } = await import('@/store/queries/tips');
  return book.read((db) => tipFor(db, today));
}

/** It is looked for again whenever `figures` changes. */
export function TipCard({ figures }: { figures: unknown }): ReactElement | null {
  const { t, money, nameOf } = useTranslator();
  const book = useBook();
  const go = useGo();
  const act = useAction();
  const today = useToday();
  const focused = useIsFocused();
  const [tip, setTip] = useState<Tip | null>(null);
  useEffect(() => {
    const timer = focused
      ? setTimeout(() => void findTip(book, today).then(setTip, () => setTip(null)), IDLE_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [book, today, focused, figures]);
  if (!tip) return null;

  const { id, kind, about, amount, days = 0, range, lost = 0, estimate } = tip;
  const text = t(`tips.${kind}`, {
    name: about ? nameOf(about) : '',
    amount: money(amount),
    lost: money(lost),
    days,
  });
  const dismiss = async (): Promise<unknown> =>
    (await act((writer) => writer.put('memos', [{ id, value: monthOf(today) }]))) && setTip(null);
  function open(): void {
    if (range) go.navigate('Report', { name: 'story', range });
    else if (about && kind === 'oldDebt') go.navigate('Account', { accountId: about.id });
    else if (about) go.navigate('Item', { itemId: about.id });
  }
  return (
    <Callout
      tone="warning"
      icon={Lightbulb}
      text={estimate ? `${text} ${t('tips.estimate')}` : text}
      testID="tip"
    >
      <Inline wrap>
        <Button grow kind="plain" label={t('tips.dismiss')} onPress={dismiss} testID="dismiss-tip" />
        <Button grow label={t('tips.look')} onPress={open} testID="open-tip" />
      </Inline>
    </Callout>
  );
}
