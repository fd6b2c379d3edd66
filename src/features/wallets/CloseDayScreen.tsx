import type { ReactElement } from 'react';
import { newId } from '@/books/records/id';
import { BUILT_IN } from '@/books/records/kinds';
import { useLive } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { settleTill, type TillCause } from '@/store/commands/till';
import { accountOn } from '@/store/queries/statements';
import { Button } from '@/ui/Button';
import { Fact } from '@/ui/figures/Fact';
import { Card, Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { WalletField } from '@/widgets/AccountPicker';
import { AmountPad } from '@/widgets/AmountPad';

/** Count the till, see the difference, and settle it in one tap. */
export default function CloseDayScreen(): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const form = useRecordForm(
    {
      id: newId(),
      walletId: useParams<'CloseDay'>()?.walletId ?? (BUILT_IN.wallet as string),
      amount: null as number | null,
    },
    { 'lines.0.amount': 'amount' },
  );
  const { id, walletId, amount: counted } = form.values;
  const leave = useLeave(() => counted !== null);
  // What is dated tomorrow has not left the till yet.
  const expected = useLive(accountOn, walletId, useToday())?.balance;
  const difference =
    counted === null || Number.isNaN(counted) || expected === undefined ? null : counted - expected;
  const amount = Math.abs(difference ?? 0);

  const entry = { id, walletId, amount, note: t('close.note') };
  const category = presetCategory(translator, 'expense', 'otherCosts', 'receipt');
  const settle = async (cause: TillCause): Promise<unknown> =>
    (await form.save((writer) => settleTill(writer, { ...entry, cause, category }), {
      done: translator.labelled(t(`close.causes.${cause}`), money(amount)),
    })) && leave();
  const causes: TillCause[] = !difference
    ? []
    : difference > 0
      ? ['sales', 'putIn']
      : ['tookHome', 'expense'];
  const footer = difference !== null && (
    <>
      <Text
        type="strong"
        colour={difference < 0 ? 'out' : 'in'}
        maxFontSizeMultiplier={1.3}
        aria-live="polite"
        testID="difference"
      >
        {t(difference === 0 ? 'close.same' : difference > 0 ? 'close.more' : 'close.less', {
          amount: money(amount),
        })}
      </Text>
      <Inline style={{ alignItems: 'stretch' }}>
        {causes.map((cause) => (
          <Button
            key={cause}
            small
            label={t(`close.causes.${cause}`)}
            onPress={() => settle(cause)}
            testID={`cause-${cause}`}
            style={{ flex: 1 }}
          />
        ))}
        {difference === 0 && <Button grow label={t('common.done')} onPress={() => leave()} testID="done" />}
      </Inline>
    </>
  );
  return (
    <Screen title={t('common.closeDay')} footer={footer}>
      <WalletField label={t('common.wallet')} {...form.field('walletId')} />
      <Card>
        <Fact label={t('close.expected')} figure={expected === undefined ? '' : money(expected)} />
      </Card>
      <AmountPad
        label={t('close.counted')}
        {...form.field('amount')}
        error={Number.isNaN(counted) ? t('problems.notANumber') : form.field('amount').error}
      />
      <Text type="caption" colour="muted">
        {t('close.why')}
      </Text>
    </Screen>
  );
}
