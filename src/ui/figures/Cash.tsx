import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { asPiles, piecesOf, type Piece, type Pile } from '@/books/numbers/denominations';
import type { Thousandths } from '@/books/numbers/money';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline } from '../Layout';
import { Figure, Fitted } from '../Text';
import { PAINTS, radius, space, useTint, type Paint } from '../theme';
import { Touchable } from '../Touchable';

const NOTE_PAINTS = Object.keys(PAINTS) as Paint[];
/** Up to so many are drawn one by one, to be counted by eye. */
const MAX_DRAWN = 5;

/** A shape of our own for a note or coin. Each note has its own colour, and a larger one is longer. */
export function PieceShape({ piece }: { piece: Piece }): ReactElement {
  const { currency, quantity } = useTranslator();
  const rank = piecesOf(currency).findIndex(({ value }) => value === piece.value);
  const { ink, ground } = useTint(
    piece.isNote ? (NOTE_PAINTS[rank % NOTE_PAINTS.length] ?? 'blue') : rank % 2 ? 'yellow' : 'neutral',
  );
  return (
    <View
      style={[
        piece.isNote ? [styles.note, { width: 100 - rank * 3 }] : styles.coin,
        { borderColor: ink, backgroundColor: ground },
      ]}
    >
      <View style={[styles.face, piece.isNote ? styles.noteFace : styles.coinFace, { borderColor: ink }]}>
        <Fitted
          type={piece.isNote ? 'heading' : 'label'}
          align="center"
          maxFontSizeMultiplier={1}
          style={{ color: ink }}
        >
          {piece.value % 1000 === 0
            ? quantity(piece.value)
            : `${quantity(piece.value)}${piece.value % 100 === 0 ? '0' : ''}`}
        </Fitted>
      </View>
    </View>
  );
}

function PileShape({ pile }: { pile: Pile }): ReactElement {
  const { whole } = useTranslator();
  const drawn = Math.min(pile.count, MAX_DRAWN);
  return (
    <Inline gap="xs">
      <Inline gap="none">
        {Array.from({ length: drawn }, (_, place) => (
          <View key={place} aria-hidden style={place < drawn - 1 && styles.under}>
            <PieceShape piece={pile} />
          </View>
        ))}
      </Inline>
      {pile.count > 1 && <Figure>×{whole(pile.count)}</Figure>}
    </Inline>
  );
}

/** Piles of notes and coins. With `onTake`, tapping a pile takes one piece off it. */
export function Piles({
  piles,
  rest = 0,
  onTake,
}: {
  piles: readonly Pile[];
  rest?: Thousandths;
  onTake?: (piece: Piece) => void;
}): ReactElement {
  const { t, money } = useTranslator();
  return (
    <Inline wrap gap="s" testID="piles" style={{ columnGap: space.xl }}>
      {piles.map((pile) => {
        const label = `${pile.count} × ${money(pile.value)}`;
        return onTake ? (
          <Touchable
            key={pile.value}
            aria-label={t('cash.takeOne', { pile: label })}
            onPress={() => onTake(pile)}
            testID={`pile-${pile.value}`}
          >
            <PileShape pile={pile} />
          </Touchable>
        ) : (
          <View key={pile.value} accessible role="img" aria-label={label}>
            <PileShape pile={pile} />
          </View>
        );
      })}
      {rest > 0 && <Figure colour="muted">+ {money(rest)}</Figure>}
    </Inline>
  );
}

/** Any amount as the notes and coins that pay it. */
export function AsCash({ amount }: { amount: Thousandths }): ReactElement {
  return <Piles {...asPiles(Math.abs(amount), piecesOf(useTranslator().currency))} />;
}

const styles = StyleSheet.create({
  note: { height: 48, padding: 2, borderWidth: 1.5, borderRadius: 6 },
  coin: { width: 48, height: 48, padding: 2, borderWidth: 1.5, borderRadius: radius.round },
  face: { flex: 1, justifyContent: 'center', paddingHorizontal: 2, borderWidth: 1 },
  noteFace: { borderRadius: 3, borderStyle: 'dashed' },
  coinFace: { borderRadius: radius.round },
  under: { width: space.s },
});
