import Eye from '@icons/eye';
import Lightbulb from '@icons/lightbulb';
import type { ReactElement } from 'react';
import { monthOf } from '@/books/calendar/day';
import { useLiveSoon } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useAction } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { tipFor } from '@/store/queries/tips';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Callout } from '@/ui/Status';

export function TipCard(): ReactElement | null {
  const { t, money, nameOf } = useTranslator();
  const go = useGo();
  const act = useAction();
  const today = useToday();
  const tip = useLiveSoon(tipFor, today);
  if (!tip) return null;

  const { id, kind, about, amount, days = 0, range, lost = 0, estimate } = tip;
  const text = t(`tips.${kind}`, {
    name: about ? nameOf(about) : '',
    amount: money(amount),
    lost: money(lost),
    days,
  });
  const dismiss = (): Promise<unknown> =>
    act((writer) => writer.put('memos', [{ id, value: monthOf(today) }]));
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
        <Button grow icon={Eye} label={t('tips.look')} onPress={open} testID="open-tip" />
      </Inline>
    </Callout>
  );
}
