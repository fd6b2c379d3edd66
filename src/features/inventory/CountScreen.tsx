import ChevronLeft from '@icons/chevron-left';
import CircleCheck from '@icons/circle-check';
import { useState, type ReactElement } from 'react';
import { addDays, type Day } from '@/books/calendar/day';
import type { TagLink } from '@/books/records/tag';
import type { ItemWithStock } from '@/books/stock/movement';
import { RESTOCK_DAYS } from '@/books/stock/shopping';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useSettled } from '@/hooks/useSettled';
import { useTranslator } from '@/i18n/useTranslator';
import { giveOpeningCost } from '@/store/commands/itemCorrections';
import type { Db } from '@/store/database/book';
import { flowOver } from '@/store/queries/goodsFlows';
import { madeToOrder } from '@/store/queries/inventory';
import { listItems } from '@/store/queries/lookups';
import { activitiesOfItems } from '@/store/queries/tags';
import { Button, IconButton } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Card, Inline } from '@/ui/Layout';
import { lookOfItem } from '@/ui/pictures/itemLook';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { CountOne, type Counted } from './CountOne';
import type { Missing } from './MissingReason';

interface Walk {
  items: ItemWithStock[];
  likely: Missing;
  activities: Map<string, TagLink>;
}

async function loadWalk(db: Db, today: Day): Promise<Walk> {
  const stock = await listItems(db, ['stock']);
  const toOrder = await madeToOrder(
    db,
    stock.flatMap(({ id, recipe }) => (recipe ? id : [])),
  );
  const { uncosted } = await flowOver(db, { from: addDays(today, -RESTOCK_DAYS), to: today });
  return {
    items: stock.filter(({ id }) => !toOrder.includes(id)),
    likely: uncosted > 0 ? 'soldUnnamed' : 'other',
    activities: await activitiesOfItems(
      db,
      stock.map(({ id }) => id),
    ),
  };
}

/** Goods were found that have no cost in the books. */
function AskCost({
  item,
  title,
  onDone,
}: {
  item: ItemWithStock;
  title: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslator();
  const settled = useSettled();
  const form = useRecordForm({ unitCost: null as number | null });
  const { unitCost } = form.values;
  const save = async (): Promise<unknown> =>
    (await form.save((writer) => giveOpeningCost(writer, item.id, unitCost), { done: t('common.saved') })) &&
    onDone();
  const footer = (
    <Inline wrap>
      <Button
        grow
        kind="soft"
        label={t('count.dontKnow')}
        disabled={!settled}
        onPress={onDone}
        testID="skip"
      />
      <Button
        grow
        label={t('common.next')}
        disabled={!settled && unitCost === null}
        onPress={save}
        testID="save"
      />
    </Inline>
  );
  return (
    <Screen title={title} footer={footer}>
      <Card flush>
        <Row title={item.name} detail={t('stock.costUnknown')} look={lookOfItem(item)} />
      </Card>
      <NumberField kind="price" label={t('stock.askCost')} {...form.field('unitCost')} />
    </Screen>
  );
}

export default function CountScreen(): ReactElement | null {
  const { t } = useTranslator();
  const go = useGo();
  const walk = useOnce(loadWalk, useToday());
  const [{ place, askingCost }, setStep] = useState({ place: 0, askingCost: false });
  const [saved, setSaved] = useState<Record<string, Counted>>({});
  if (!walk) return null;
  const { items, likely, activities } = walk;
  const item = items[place];
  const goTo = (next: number): void => setStep({ place: next, askingCost: false });
  const back = place > 0 ? (): void => goTo(place - 1) : undefined;
  const title = `${t('count.title')} · ${t('count.progress', { place: place + 1, all: items.length })}`;

  if (!item)
    return (
      <Screen
        title={t('count.title')}
        footer={
          <Inline>
            {back && (
              <IconButton icon={ChevronLeft} label={t('common.previous')} onPress={back} testID="previous" />
            )}
            <Button grow label={t('common.done')} onPress={go.goBack} testID="done" />
          </Inline>
        }
      >
        <EmptyState
          look={{ shape: CircleCheck, tint: 'in' }}
          text={
            items.length === 0 ? t('pickers.noItems') : t('count.done', { count: Object.keys(saved).length })
          }
        />
      </Screen>
    );
  if (askingCost) return <AskCost item={item} title={title} onDone={() => goTo(place + 1)} />;

  const next = (counted: Counted | null): void => {
    if (counted) setSaved({ ...saved, [item.id]: counted });
    if (counted?.quantity && item.costValue === 0) setStep({ place, askingCost: true });
    else goTo(place + 1);
  };
  return (
    <CountOne
      key={item.id}
      item={item}
      title={title}
      saved={saved[item.id]}
      likely={likely}
      usualTag={activities.get(item.id) ?? null}
      onBack={back}
      onNext={next}
    />
  );
}
