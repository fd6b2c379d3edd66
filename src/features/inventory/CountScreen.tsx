import CircleCheck from '@icons/circle-check';
import { useRef, useState, type ReactElement } from 'react';
import { looksLikeSlippedCount } from '@/books/entries/unusualAmounts';
import { newId } from '@/books/records/id';
import type { ItemWithStock } from '@/books/stock/movement';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { listItems } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Field';
import { Keypad } from '@/ui/fields/Keypad';
import { PadInput, type PadTarget } from '@/ui/fields/PadInput';
import { Card, Inline, Stack } from '@/ui/Layout';
import { confirm } from '@/ui/overlays/overlays';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState, ProgressBar } from '@/ui/Status';
import { MissingReason, type Missing } from './MissingReason';

interface Props {
  item: ItemWithStock;
  place: number;
  all: number;
  missing: Missing;
  onNext: (missing: Missing, counted: boolean) => void;
}

/** Each item is saved as it is counted, so the walk can be left at any point. */
function CountOne({ item, place, all, missing, onNext }: Props): ReactElement {
  const { t, quantity } = useTranslator();
  const date = useToday();
  const pad = useRef<PadTarget>(null);
  const form = useRecordForm({ id: newId(), quantity: item.quantity as number | null, reason: missing });
  const { id, quantity: found, reason } = form.values;
  const short = found !== null && found < item.quantity;
  const counted = form.field('quantity');
  const isMeant = async (): Promise<boolean> =>
    !found ||
    !looksLikeSlippedCount(found, item.quantity) ||
    confirm({
      title: t('count.reallyFound', { quantity: quantity(found, item.unit) }),
      message: t('count.surplus', {
        extra: quantity(found - item.quantity, item.unit),
        quantity: quantity(item.quantity, item.unit),
      }),
      look: lookOf(item),
      label: t('form.unusual.yes'),
      dismiss: t('form.unusual.no'),
    });
  async function save(): Promise<void> {
    if (!(await isMeant())) return;
    const event = {
      id,
      kind: 'count',
      itemId: item.id,
      date,
      quantity: found as number,
      reason,
    } as const;
    if (
      await form.save((writer) => writer.put('entries', [event]), {
        done: t('count.saved', { item: item.name, quantity: quantity(found || 0, item.unit) }),
      })
    )
      onNext(reason, true);
  }
  const progress = t('count.progress', { place: place + 1, all });
  const footer = (
    <Inline>
      <Button grow kind="soft" label={t('count.skip')} onPress={() => onNext(reason, false)} testID="skip" />
      <Button grow label={t('common.next')} onPress={save} testID="save" />
    </Inline>
  );
  return (
    <Screen title={`${t('count.title')} · ${progress}`} footer={footer}>
      <Stack gap="s">
        <ProgressBar percent={(100 * place) / all} label={progress} />
        <Card flush>
          <Row
            title={item.name}
            detail={t('count.booksSay', { quantity: quantity(item.quantity, item.unit) })}
            look={lookOf(item)}
          />
        </Card>
        <Inline>
          <PadInput
            {...counted}
            ref={pad}
            large
            active
            kind="quantity"
            label={t('count.found')}
            onActivate={() => undefined}
            onSubmit={save}
          />
        </Inline>
        <FieldError {...counted} />
        <Keypad onKey={(key) => pad.current?.press(key)} />
        {short && (
          <MissingReason
            label={t('count.missing', { quantity: quantity(item.quantity - found, item.unit) })}
            {...form.field('reason')}
          />
        )}
      </Stack>
    </Screen>
  );
}

export default function CountScreen(): ReactElement | null {
  const { t } = useTranslator();
  const go = useGo();
  const items = useOnce(listItems, ['stock']);
  const likely: Missing = useParams<'StockCount'>()?.afterPlainSales ? 'soldUnnamed' : null;
  const [{ place, missing, count }, setWalk] = useState({ place: 0, missing: likely, count: 0 });
  if (!items) return null;
  const item = items[place];
  if (item)
    return (
      <CountOne
        key={item.id}
        item={item}
        place={place}
        all={items.length}
        missing={missing}
        onNext={(next, counted) =>
          setWalk({ place: place + 1, missing: next, count: count + Number(counted) })
        }
      />
    );
  return (
    <Screen
      title={t('count.title')}
      footer={<Button label={t('common.done')} onPress={go.goBack} testID="done" />}
    >
      <EmptyState
        look={{ shape: CircleCheck, tint: 'in' }}
        text={items.length === 0 ? t('pickers.noItems') : t('count.done', { count })}
      />
    </Screen>
  );
}
