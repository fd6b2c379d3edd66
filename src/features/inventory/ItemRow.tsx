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
import { lookOfItem } from '@/ui/pictures/itemLook';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Badge } from '@/ui/Status';
import { Figure } from '@/ui/Text';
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
  const price = item.salePrice === null ? undefined : money(item.salePrice);
  const goods = item.kind !== 'service';
  const known = item.counted || item.kind === 'asset';
  return (
    <Stack gap="none">
      <Row
        title={item.name}
        detail={[t(`stock.kinds.${item.kind}`), goods && known && t('stock.worth', { amount: money(worth) })]
          .filter(Boolean)
          .join(' · ')}
        look={lookOfItem(item)}
        end={
          <Stack gap="none" style={{ alignItems: 'flex-end', maxWidth: '45%' }}>
            {price !== undefined && (
              <Figure maxFontSizeMultiplier={1.3} testID="item-price">
                {price}
              </Figure>
            )}
            {goods && (
              <Figure
                type={price === undefined && known ? 'strong' : 'caption'}
                colour={price === undefined && known ? 'text' : 'muted'}
                align="right"
                maxFontSizeMultiplier={1.3}
                testID="item-quantity"
              >
                {known ? quantity(item.quantity, item.unit) : t('stock.notCounted')}
              </Figure>
            )}
          </Stack>
        }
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
