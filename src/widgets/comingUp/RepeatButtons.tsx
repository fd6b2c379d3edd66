import SkipForward from '@icons/skip-forward';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import type { Day } from '@/books/calendar/day';
import { firstUnpaid, timesDue } from '@/books/promises/repeat';
import { useToday } from '@/hooks/today';
import { useAction } from '@/hooks/useAction';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import type { Writer } from '@/store/database/writer';
import type { RunningRepeat } from '@/store/queries/repeats';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import type { Look } from '@/ui/pictures/Picture';
import { PICTURES } from '@/ui/pictures/pictures';
import { space } from '@/ui/theme';

export function repeatTitle({ nameOf }: Translator, { name, category, group }: RunningRepeat): string {
  return name || (category ? nameOf(category) : (group?.name ?? ''));
}

export function repeatLook({ category, group }: RunningRepeat): Look {
  return lookOf(category ?? group ?? { type: 'expense' });
}

// Home shows these buttons, and need not load the commands to start.
async function settle(writer: Writer, how: 'payRepeat' | 'skipRepeat', id: string, day: Day): Promise<void> {
  await (await import('@/store/commands/repeats'))[how](writer, id, day);
}

const REST_MS = 700;

/** The next payment that is due moves under the thumb, so the second tap of a double tap must do nothing. */
const useResting = create(() => false);

async function thenRest(work: () => Promise<unknown>): Promise<void> {
  if (useResting.getState()) return;
  useResting.setState(true);
  await work();
  setTimeout(() => useResting.setState(false), REST_MS);
}

/** Records or skips the oldest unpaid day of a repeating payment. */
export function RepeatButtons({ repeat }: { repeat: RunningRepeat }): ReactElement {
  const translator = useTranslator();
  const { t, money, labelled, day } = translator;
  const act = useAction();
  const disabled = useResting();
  const today = useToday();
  const [name, first, times] = [
    repeatTitle(translator, repeat),
    firstUnpaid(repeat),
    timesDue(repeat, today),
  ];
  const run = (how: 'payRepeat' | 'skipRepeat', until: Day, done: string) => (): unknown =>
    thenRest(() => act((writer) => settle(writer, how, repeat.id, until), { done }));
  const paid = t('repeats.pay', { amount: money(repeat.amount) });
  const shared = { disabled, style: { minHeight: 48 } };
  return (
    <Inline wrap style={{ paddingHorizontal: space.m, paddingBottom: space.m }}>
      <Button
        grow
        kind="soft"
        icon={PICTURES.handCoins}
        label={paid}
        aria-label={labelled(name, paid)}
        onPress={run(
          'payRepeat',
          first,
          t('repeats.paid', { name, day: day(first, 'short'), amount: money(repeat.amount) }),
        )}
        testID="pay-repeat"
        {...shared}
      />
      <Button
        kind="plain"
        icon={SkipForward}
        label={t('repeats.skip')}
        aria-label={labelled(name, t('repeats.skip'))}
        onPress={run('skipRepeat', first, t('repeats.skipped', { name, day: day(first, 'short') }))}
        testID="skip-repeat"
        {...shared}
      />
      {times > 1 && (
        <Button
          grow
          small
          kind="plain"
          label={t('repeats.skipAll', { times })}
          onPress={run('skipRepeat', today, t('repeats.skippedAll', { name, times }))}
          testID="skip-all"
          {...shared}
        />
      )}
    </Inline>
  );
}
