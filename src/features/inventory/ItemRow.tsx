import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import type { Day } from '@/books/day';
import { equipmentValue } from '@/books/equipment';
import type { Thousandths } from '@/books/money';
import { useWords } from '@/i18n/useWords';
import type { ItemOnShelf } from '@/store/lookups';
import { Button } from '@/ui/Button';
import { Inline, Stack } from '@/ui/Layout';
import { lookOf } from '@/ui/looks';
import { PICTURES } from '@/ui/pictures';
import { Row } from '@/ui/Row';
import { Badge } from '@/ui/Status';
import { steady } from '@/ui/steady';
import { space } from '@/ui/theme';
import { useGo } from '@/widgets/navigation';
import { useToday } from '@/widgets/today';

export function worthOf(item: ItemOnShelf, today: Day): Thousandths {
  return item.kind === 'asset' ? equipmentValue(item, item.quantity, today) : item.value;
}

export function LowBadge({ item }: { item: ItemOnShelf }): ReactElement | null {
  const { t } = useWords();
  return item.low ? <Badge icon={TriangleAlert} label={t('stock.low')} testID="low-badge" /> : null;
}

export const ItemRow = steady(function ItemRow({
  item,
  onMake,
}: {
  item: ItemOnShelf;
  onMake: () => void;
}): ReactElement {
  const { t, money, quantity } = useWords();
  const go = useGo();
  const worth = worthOf(item, useToday());
  const counted = item.kind !== 'service';
  return (
    <Stack gap="none">
      <Row
        title={item.name}
        detail={t(`stock.kinds.${item.kind}`)}
        look={lookOf(item)}
        figure={
          counted
            ? quantity(item.quantity, item.unit)
            : item.salePrice === null
              ? undefined
              : money(item.salePrice)
        }
        figureDetail={counted ? money(worth) : undefined}
        figureTestID="item-quantity"
        onPress={() => go.navigate('Item', { itemId: item.id })}
        testID={`item-${item.id}`}
      >
        <LowBadge item={item} />
      </Row>
      {item.recipe && !item.archived && (
        <Inline style={{ paddingLeft: 70, paddingRight: space.l, paddingBottom: space.s }}>
          <Button
            small
            kind="soft"
            icon={PICTURES.chefHat}
            label={t('stock.make')}
            onPress={onMake}
            testID={`make-${item.id}`}
            style={{ minHeight: 48 }}
          />
        </Inline>
      )}
    </Stack>
  );
});
