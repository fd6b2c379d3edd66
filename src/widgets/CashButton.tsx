import Check from '@icons/check';
import { useState, type ReactElement } from 'react';
import { asPiles, piecesOf, type Piece } from '@/books/numbers/denominations';
import { amountOrZero, sum, type Thousandths } from '@/books/numbers/money';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '@/ui/Button';
import type { Bound } from '@/ui/fields/Field';
import { PieceShape, Piles } from '@/ui/figures/Cash';
import { Fact } from '@/ui/figures/Fact';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Sheet } from '@/ui/overlays/Sheet';
import { PICTURES } from '@/ui/pictures/pictures';
import { Scroll } from '@/ui/Scroll';
import { Fitted, Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { SpeakButton } from './SpeakButton';

interface Props {
  value: Thousandths;
  /** The value was counted here, so more pieces add to it. Any other figure gives way to the first piece. */
  counted: boolean;
  /** The pieces are handed over for this much, and the change is shown. */
  due?: Thousandths;
  onChange: (value: Thousandths | null) => void;
  onClose: () => void;
}

/** Shows an amount as notes and coins, and counts one out in them. */
function CashSheet({ value, counted, due, onChange, onClose }: Props): ReactElement {
  const { t, money, spoken, currency } = useTranslator();
  const pieces = piecesOf(currency);
  const [{ piles, rest }, setCash] = useState(() => asPiles(value, pieces));

  function change(changed: Piece, by: number): void {
    const from = counted || by < 0 ? { piles, rest } : { piles: [], rest: 0 };
    const next = pieces
      .map((piece) => ({
        ...piece,
        count:
          (from.piles.find((pile) => pile.value === piece.value)?.count ?? 0) +
          (piece.value === changed.value ? by : 0),
      }))
      .filter(({ count }) => count > 0);
    setCash({ piles: next, rest: from.rest });
    onChange(sum(next.map((pile) => pile.value * pile.count)) + from.rest || null);
  }

  const footer = (
    <>
      {due !== undefined && (
        <Fact
          label={t(value < due ? 'form.stillToPay' : 'form.change')}
          figure={money(Math.abs(value - due))}
          testID="cash-change"
        />
      )}
      <Inline>
        <Stack grow>
          <Fitted type="title" testID="cash-total">
            {money(value)}
          </Fitted>
        </Stack>
        <SpeakButton text={() => spoken(value)} />
        <Button icon={Check} label={t('common.done')} onPress={onClose} testID="cash-done" />
      </Inline>
    </>
  );
  return (
    <Sheet
      tall
      title={t(due === undefined ? 'cash.title' : 'form.received')}
      onClose={onClose}
      footer={footer}
    >
      <Scroll>
        <Inline wrap>
          {pieces.map((piece) => (
            <Touchable
              key={piece.value}
              aria-label={t('cash.addOne', { piece: money(piece.value) })}
              onPress={() => change(piece, 1)}
              testID={`piece-${piece.value}`}
            >
              <PieceShape piece={piece} />
            </Touchable>
          ))}
        </Inline>
        <Card gap="s" style={{ flexGrow: 1 }}>
          <Text type="caption" colour="muted">
            {t(piles.length > 0 ? 'cash.tapToTake' : 'cash.tapToAdd')}
          </Text>
          <Piles piles={piles} rest={rest} onTake={(piece) => change(piece, -1)} />
        </Card>
      </Scroll>
    </Sheet>
  );
}

/** Beside a field for an amount: opens the notes and coins that fill it in. */
export function CashButton({
  value,
  onChange,
  testID,
  due,
}: Bound<Thousandths | null> & Pick<Props, 'due'>): ReactElement {
  const { t } = useTranslator();
  const [open, setOpen] = useState(false);
  const [counted, setCounted] = useState<Thousandths | null>(null);
  function count(amount: Thousandths | null): void {
    setCounted(amount);
    onChange(amount);
  }
  return (
    <>
      <IconButton
        icon={PICTURES.banknote}
        colour="accent"
        label={t('cash.title')}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      {open && (
        <CashSheet
          value={amountOrZero(value)}
          counted={value === counted || due !== undefined}
          due={due}
          onChange={count}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
