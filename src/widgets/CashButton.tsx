import Check from '@icons/check';
import { useState, type ReactElement } from 'react';
import { asPiles, piecesOf, type Piece } from '@/books/numbers/denominations';
import { amountOrZero, sum, type Thousandths } from '@/books/numbers/money';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '@/ui/Button';
import type { Bound } from '@/ui/fields/Field';
import { PieceShape, Piles } from '@/ui/figures/Cash';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Sheet } from '@/ui/overlays/Sheet';
import { PICTURES } from '@/ui/pictures/pictures';
import { Scroll } from '@/ui/Scroll';
import { Fitted, Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { SpeakButton } from './SpeakButton';

interface Props {
  value: Thousandths;
  onChange: (value: Thousandths | null) => void;
  onClose: () => void;
}

/** Counts an amount out in notes and coins, starting from the amount that was typed. */
function CashSheet({ value, onChange, onClose }: Props): ReactElement {
  const { t, money, spoken, currency } = useTranslator();
  const pieces = piecesOf(currency);
  const [{ piles, rest }, setCash] = useState(() => asPiles(value, pieces));

  function change(changed: Piece, by: number): void {
    const next = pieces
      .map((piece) => ({
        ...piece,
        count:
          (piles.find((pile) => pile.value === piece.value)?.count ?? 0) +
          (piece.value === changed.value ? by : 0),
      }))
      .filter(({ count }) => count > 0);
    setCash({ piles: next, rest });
    onChange(sum(next.map((pile) => pile.value * pile.count)) + rest || null);
  }

  const footer = (
    <Inline>
      <Stack grow>
        <Fitted type="title" testID="cash-total">
          {money(value)}
        </Fitted>
      </Stack>
      <SpeakButton text={() => spoken(value)} />
      <Button icon={Check} label={t('common.done')} onPress={onClose} testID="cash-done" />
    </Inline>
  );
  return (
    <Sheet tall title={t('cash.title')} onClose={onClose} footer={footer}>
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
export function CashButton({ value, onChange, testID }: Bound<Thousandths | null>): ReactElement {
  const { t } = useTranslator();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={PICTURES.banknote}
        colour="accent"
        label={t('cash.title')}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      {open && <CashSheet value={amountOrZero(value)} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
