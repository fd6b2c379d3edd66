import { useIsFocused } from '@react-navigation/native';
import Lightbulb from '@icons/lightbulb';
import { useEffect, useState, type ReactElement } from 'react';
import { monthOf } from '@/books/day';
import { useWords } from '@/i18n/useWords';
import { withSharedCode } from '@/platform/sharedCode';
import type { Tip } from '@/store/tips';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Callout } from '@/ui/Status';
import { useBook } from '@/widgets/book';
import { useGo } from '@/widgets/navigation';
import { useToday } from '@/widgets/today';
import { useAction } from '@/widgets/useAction';

/** A tip is worked out once Home has been still this long, so that it never holds up a figure or a sale. */
const STILL_MS = 1500;

/** It is looked for again whenever `figures` changes. */
export function TipCard({ figures }: { figures: unknown }): ReactElement | null {
  const { t, money, nameOf } = useWords();
  const book = useBook();
  const go = useGo();
  const act = useAction();
  const today = useToday();
  const focused = useIsFocused();
  const [tip, setTip] = useState<Tip | null>(null);
  useEffect(() => {
    const find = async (): Promise<void> => {
      const { tipFor } = await withSharedCode(() => import('@/store/tips'));
      setTip(await book.read((db) => tipFor(db, today)));
    };
    const timer = focused ? setTimeout(() => void find().catch(() => setTip(null)), STILL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [book, today, focused, figures]);
  if (!tip) return null;

  const { id, kind, about, amount, days = 0 } = tip;
  const dismiss = async (): Promise<unknown> =>
    (await act((writer) => writer.put('memos', [{ id, value: monthOf(today) }]))) && setTip(null);
  const open = (): void =>
    !about
      ? go.navigate('Reports')
      : kind === 'oldDebt'
        ? go.navigate('Account', { accountId: about.id })
        : go.navigate('Item', { itemId: about.id });
  return (
    <Callout
      tone="warning"
      icon={Lightbulb}
      text={t(`tips.${kind}`, { name: about ? nameOf(about) : '', amount: money(amount), days })}
      testID="tip"
    >
      <Inline wrap>
        <Button grow kind="plain" label={t('tips.dismiss')} onPress={dismiss} testID="dismiss-tip" />
        <Button grow label={t('tips.look')} onPress={open} testID="open-tip" />
      </Inline>
    </Callout>
  );
}
