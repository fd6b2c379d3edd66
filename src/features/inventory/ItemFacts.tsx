import Info from '@icons/info';
import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import { monthsLeft } from '@/books/equipment/depreciation';
import { unitCostOf, type ItemWithStock } from '@/books/stock/movement';
import { shownCost } from '@/books/stock/recipe';
import { useLive } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { costFacts } from '@/store/queries/inventory';
import { Button } from '@/ui/Button';
import { Fact, SignFigure } from '@/ui/figures/Fact';
import { Card } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Callout } from '@/ui/Status';
import { LowBadge, worthOf } from './ItemRow';

export function ItemFacts({
  item,
  onGiveCost,
}: {
  item: ItemWithStock;
  onGiveCost: () => void;
}): ReactElement {
  const { t, money, quantity, day, whole, digits } = useTranslator();
  const today = useToday();
  const { kind, salePrice, purchaseDate } = item;
  const { toOrder = false, byRecipe = null, uncosted = 0 } = useLive(costFacts, item.id) ?? {};
  const own = shownCost(unitCostOf(item), digits);
  // With none on the shelf, the next one costs what its recipe does.
  const cost = toOrder || own === 0 ? (byRecipe ?? own) : own;
  const margin = kind !== 'asset' && salePrice && cost > 0 ? salePrice - cost : null;
  const months = kind === 'asset' && item.quantity > 0 ? monthsLeft(item, today) : null;
  const headline = {
    stock: quantity(item.quantity, item.unit),
    asset: money(worthOf(item, today)),
    service: salePrice === null ? '–' : money(salePrice),
  };
  return (
    <>
      <SignFigure label={t(`stock.headline.${kind}`)} figure={headline[kind]} testID="item-headline">
        <LowBadge item={item} />
      </SignFigure>
      {(kind !== 'service' || cost > 0) && (
        <Card gap="s">
          <Fact
            label={t(item.recipe || kind === 'service' ? 'recipe.oneCosts' : 'stock.unitCost')}
            figure={cost === 0 && kind === 'stock' ? t('stock.notKnown') : money(cost)}
            testID="item-cost"
          />
          {kind === 'stock' && salePrice !== null && (
            <Fact label={t('stock.salePrice')} figure={money(salePrice)} />
          )}
          {margin !== null && salePrice && (
            <Fact
              label={t('stock.margin', { percent: whole((100 * margin) / salePrice) })}
              figure={money(margin)}
              colour={margin > 0 ? 'in' : 'out'}
              testID="item-margin"
            />
          )}
          {kind === 'stock' && (
            <Fact label={t('stock.value')} figure={money(item.value)} testID="item-value" />
          )}
          {kind === 'asset' && (
            <Fact label={t('common.quantity')} figure={quantity(item.quantity, item.unit)} />
          )}
          {kind === 'asset' && purchaseDate && (
            <Fact label={t('stock.purchaseDate')} figure={day(purchaseDate)} />
          )}
          {months !== null && (
            <Fact label={t('stock.monthsLeft')} figure={whole(months)} testID="months-left" />
          )}
        </Card>
      )}
      {toOrder && kind === 'stock' && (
        <Callout icon={PICTURES.cookingPot} text={t('recipe.toOrder')} testID="to-order" />
      )}
      {uncosted > 0 && (
        <Callout
          tone="warning"
          icon={Info}
          text={t(own > 0 ? 'stock.standsIn' : 'stock.cameUncosted', {
            quantity: quantity(uncosted, item.unit),
          })}
          testID="uncosted"
        >
          <Button kind="soft" label={t('stock.giveCost')} onPress={onGiveCost} testID="give-cost" />
        </Callout>
      )}
      {margin !== null && margin < 0 && (
        <Callout tone="warning" icon={TriangleAlert} text={t('stock.losing')} />
      )}
    </>
  );
}
