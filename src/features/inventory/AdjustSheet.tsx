import Minus from '@icons/minus';
import Plus from '@icons/plus';
import type { ReactElement } from 'react';
import type { Batch, NewEntry, StockEntry } from '@/books/entries/entry';
import { newId } from '@/books/records/id';
import type { Item } from '@/books/records/item';
import type { StockReason } from '@/books/records/kinds';
import { isInLot } from '@/books/records/tag';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import type { Writer } from '@/store/database/writer';
import { Choice } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { AgainButton } from '@/widgets/AgainButton';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { FormSheet } from '@/widgets/FormSheet';
import { TagField } from '@/widgets/TagPicker';
import { MissingReason, type Missing } from './MissingReason';

type Why = StockReason | 'home';
const REASONS: Record<'fewer' | 'more', Why[]> = {
  fewer: ['spoiled', 'broken', 'stolen', 'given', 'home', 'mistake', 'other'],
  more: ['found', 'mistake', 'other'],
};

/** Adjusts stock, or edits any event of one item: an adjustment, an opening, a count or a cost. */
export function AdjustSheet({
  item,
  event,
  onClose,
}: {
  item: Item;
  event?: Exclude<StockEntry, Batch>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const given = event && 'reason' in event ? event.reason : null;
  const form = useRecordForm({
    id: event?.id ?? newId(),
    way: (event?.kind === 'adjust' && event.quantity > 0 ? 'more' : 'fewer') as 'fewer' | 'more',
    reason: (event?.kind === 'takenHome' ? 'home' : (given ?? 'other')) as Why,
    missing: (given === null || given === 'soldUnnamed' ? given : 'other') as Missing | null,
    quantity: event && 'quantity' in event ? Math.abs(event.quantity) : null,
    unitCost: event?.kind === 'cost' ? event.unitCost : null,
    date: event?.date ?? today,
    note: event?.note ?? '',
    tag: event?.tag ?? null,
  });
  const { way, reason, missing, quantity, ...shared } = form.values;
  const inLot = isInLot(shared);
  const saved = event?.id === shared.id ? event : undefined;
  const adjusting = !event || event.kind === 'adjust' || event.kind === 'takenHome';

  function save(writer: Writer): Promise<void> {
    const record = { ...saved, ...shared, itemId: item.id, quantity: quantity as number };
    if (event && !adjusting)
      return writer.put('entries', [{ ...record, kind: event.kind, reason: missing } as NewEntry]);
    if (reason === 'home') return writer.put('entries', [{ ...record, kind: 'takenHome' }]);
    return writer.put('entries', [
      {
        ...record,
        kind: 'adjust',
        reason,
        quantity: way === 'fewer' && quantity ? -quantity : record.quantity,
      },
    ]);
  }
  const reasons = REASONS[way].filter((each) => each !== 'home' || item.kind === 'stock');
  return (
    <FormSheet
      title={event && !adjusting ? t(`stock.moves.${event.kind}`) : t('stock.adjust')}
      form={form}
      command={save}
      onClose={onClose}
    >
      {adjusting && (
        <Choice
          label={item.name}
          value={way}
          options={[
            { value: 'fewer', label: t('stock.fewer'), icon: Minus },
            { value: 'more', label: t('stock.more'), icon: Plus },
          ]}
          onChange={(next) => form.set({ way: next, reason: 'other' })}
          testID="way"
        />
      )}
      {event?.kind === 'cost' ? (
        <NumberField kind="price" label={t('stock.unitCost')} {...form.field('unitCost')} />
      ) : (
        <NumberField
          kind="quantity"
          unit={item.unit}
          label={t('common.quantity')}
          {...form.field('quantity')}
        />
      )}
      {item.kind === 'stock' && (adjusting || event.kind === 'count') && (
        <TagField
          {...form.field('tag')}
          onChange={(tag) => form.set({ tag, ...(isInLot({ tag }) && { reason: 'other' }) })}
        />
      )}
      {adjusting && !inLot && (
        <Choice
          label={t('stock.reason')}
          options={reasons.map((value) => ({
            value,
            label: t(value === 'home' ? 'stock.moves.takenHome' : `stock.reasons.${value}`),
          }))}
          {...form.field('reason')}
        />
      )}
      {event?.kind === 'count' && item.kind === 'stock' && !inLot && (
        <MissingReason label={t('count.anyMissing')} {...form.field('missing')} />
      )}
      {(adjusting || event.kind === 'opening') && (
        <DateField label={t('common.date')} {...form.field('date')} />
      )}
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
      {saved && adjusting && (
        <AgainButton onPress={() => form.reset({ ...form.values, id: newId(), date: today })} />
      )}
      {saved && <DeleteEntryButton entryId={saved.id} onGone={onClose} />}
    </FormSheet>
  );
}
