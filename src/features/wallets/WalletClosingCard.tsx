import CircleCheck from '@icons/circle-check';
import CircleQuestion from '@icons/circle-question-mark';
import type { ReactElement } from 'react';
import { SURPLUS_CAUSES } from '@/books/entries/dayTotalFields';
import { PAYING_IN } from '@/books/postings/dayClosing';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import type { AccountWithBalance } from '@/store/queries/lookups';
import { Chip } from '@/ui/Chip';
import { FieldError } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { Card, GAPS, Inline } from '@/ui/Layout';
import { Icon, type IconShape } from '@/ui/pictures/Icon';
import { lookOf, MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { Picture } from '@/ui/pictures/Picture';
import { PICTURES } from '@/ui/pictures/pictures';
import { Revealed } from '@/ui/Scroll';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { CashButton } from '@/widgets/CashButton';
import type { ClosingRow, Typed } from './closingRows';

const CAUSE_PICTURES = {
  sales: PICTURES.shoppingBag,
  putIn: PICTURES.house,
  tookHome: PICTURES.house,
  expense: PICTURES.receipt,
  unknown: CircleQuestion,
};

interface Props {
  row: ClosingRow;
  /** The wallets that missing money may have gone into. */
  others: readonly AccountWithBalance[];
  /** The wallet is counted as it is now, and not as it was on an earlier evening. */
  countsNow: boolean;
  amountError?: string;
  causeError?: string;
  onChange: (typed: Typed) => void;
}

interface Answer {
  id: string;
  label: string;
  icon: IconShape;
  chosen: boolean;
  typed: Typed;
}

function Causes({ row, others, onChange }: Pick<Props, 'row' | 'others' | 'onChange'>): ReactElement {
  const { t, nameOf } = useTranslator();
  const answer = (cause: keyof typeof CAUSE_PICTURES, typed: Typed): Answer => ({
    id: cause,
    label: t(`close.causes.${cause}`),
    icon: CAUSE_PICTURES[cause],
    chosen: cause === (row.surplus ?? row.shortfall),
    typed,
  });
  const gone = (shortfall: 'tookHome' | 'expense' | 'unknown'): Answer =>
    answer(shortfall, { shortfall, movedTo: null });
  const moved = others.map((wallet): Answer => ({
    id: `moved-${wallet.id}`,
    label: t('close.causes.moved', { name: nameOf(wallet) }),
    icon: lookOf(wallet).shape,
    chosen: row.movedTo === wallet.id,
    typed: { shortfall: 'moved', movedTo: wallet.id },
  }));
  const answers =
    row.difference > 0
      ? SURPLUS_CAUSES.map((surplus) => answer(surplus, { surplus }))
      : [gone('tookHome'), gone('expense'), ...moved, gone('unknown')];
  return (
    <Inline wrap role="radiogroup" aria-label={t('close.what')} style={{ alignItems: 'stretch' }}>
      {answers.map(({ id, label, icon, chosen, typed }) => (
        <Chip
          key={id}
          stacked
          role="radio"
          label={label}
          icon={icon}
          selected={chosen}
          onPress={() => onChange(typed)}
          testID={`cause-${id}`}
          style={{ flexGrow: 1, minWidth: '30%' }}
        />
      ))}
    </Inline>
  );
}

function Difference({ row }: Pick<Props, 'row'>): ReactElement {
  const { t, money } = useTranslator();
  const { difference, basis, accountId } = row;
  const more = basis === 'takings' ? 'close.unnamed' : 'close.more';
  const colour = difference < 0 ? 'out' : 'in';
  return (
    <Inline>
      <Icon
        shape={difference === 0 ? CircleCheck : (difference > 0 ? MONEY_IN : MONEY_OUT).shape}
        colour={colour}
      />
      <Text type="strong" colour={colour} aria-live="polite" testID={`difference-${accountId}`}>
        {t(difference === 0 ? 'close.same' : difference > 0 ? more : 'close.less', {
          amount: money(Math.abs(difference)),
        })}
      </Text>
    </Inline>
  );
}

/** One wallet's evening: its takings or what is in it, then the difference and what that was. */
export function WalletClosingCard({
  row,
  others,
  countsNow,
  amountError,
  causeError,
  onChange,
}: Props): ReactElement {
  const { t, money, nameOf, labelled } = useTranslator();
  const { wallet, basis, amount, expected, difference, recorded } = row;
  const labels = { takings: t('close.basis.takings'), count: t(`close.basis.${countsNow ? 'now' : 'then'}`) };
  // Money that is no sale is named, so that she sees why it is taken off.
  const notSales = PAYING_IN.filter((payer) => payer !== 'sale' && recorded.paidIn[payer] > 0);
  const inTheBooks = [
    labelled(t('close.expected'), money(expected)),
    ...(basis === 'takings' ? notSales : []).map((payer) =>
      t('entries.included', { label: t(`close.paidIn.${payer}`), value: money(recorded.paidIn[payer]) }),
    ),
  ].join(' · ');
  const field = { value: amount, onChange: (typed: number | null) => onChange({ amount: typed }) };
  return (
    <Card
      gap="xs"
      style={{ paddingHorizontal: space.m, paddingVertical: space.s }}
      testID={`closing-${wallet.id}`}
    >
      <Inline wrap>
        <Inline style={{ flexGrow: 1, flexShrink: 1, flexBasis: textWide(100) }}>
          <Picture {...lookOf(wallet)} size={28} />
          <Heading type="label">{nameOf(wallet)}</Heading>
        </Inline>
        <Inline gap="xs" role="radiogroup" aria-label={nameOf(wallet)}>
          {(['takings', 'count'] as const).map((way) => (
            <Chip
              key={way}
              stacked
              role="radio"
              label={labels[way]}
              icon={way === 'takings' ? PICTURES.handCoins : PICTURES.wallet}
              selected={way === basis}
              maxFontSizeMultiplier={1.3}
              onPress={() => onChange({ basis: way })}
              testID={`basis-${way}-${wallet.id}`}
            />
          ))}
        </Inline>
      </Inline>
      <NumberField
        {...field}
        kind="amount"
        label={t(basis === 'takings' ? 'close.ask.takings' : `close.ask.${countsNow ? 'now' : 'then'}`)}
        error={amountError}
        end={<CashButton {...field} testID={`notes-${wallet.id}`} />}
        testID={`takings-${wallet.id}`}
      />
      <Text type="caption" colour="muted" testID={`expected-${wallet.id}`}>
        {inTheBooks}
      </Text>
      {amount !== null && !Number.isNaN(amount) && (
        <Revealed on={causeError} style={GAPS.s}>
          <Difference row={row} />
          <FieldError error={causeError} testID="cause" />
          {(difference < 0 || (difference > 0 && basis === 'count')) && (
            <Causes row={row} others={others} onChange={onChange} />
          )}
        </Revealed>
      )}
    </Card>
  );
}
