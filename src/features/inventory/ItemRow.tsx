import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { equipmentValue, valueOn, type EquipmentHistory } from '@/books/equipment/depreciation';
import type { Thousandths } from '@/books/numbers/money';
import type { ItemWithStock } from '@/books/stock/movement';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Card, Inline, Stack } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Badge } from '@/ui/Status';
import { space } from '@/ui/theme';

export function worthOf(item: ItemWithStock, today: Day): Thousandths {
  return item.kind === 'asset' ? equipmentValue(item, item.quantity, today) : item.value;
}

export function LowBadge({ item }: { item: ItemWithStock }): ReactElement | null {
  const { t } = useTranslator();
  return item.low ? <Badge icon={TriangleAlert} label={t('stock.low')} testID="low-badge" /> : null;
}

export function ItemRow({ item, onMake }: { item: ItemWithStock; onMake: () => void }): ReactElement {
  const { t, money, quantity } = useTranslator();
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
      {item.kind === 'stock' && item.recipe && !item.archived && (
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
}

/** A purchase of equipment that is not an item yet. Tapping it makes it one. */
export function UnnamedEquipment({ asset }: { asset: EquipmentHistory }): ReactElement {
  const { t, money } = useTranslator();
  const go = useGo();
  return (
    <Card flush>
      <Row
        title={asset.name || t('stock.unnamedEquipment')}
        detail={t('stock.nameIt')}
        look={lookOf({ kind: 'asset' })}
        figure={money(valueOn(asset, useToday()))}
        onPress={() => go.navigate('ItemForm', { purchaseId: asset.id })}
        testID="unnamed-equipment"
      />
    </Card>
  );
}
