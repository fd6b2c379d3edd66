import CalendarDays from '@icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { changeType, newDraft, withOneMore, type Draft } from '@/books/entries/draft';
import type { Category } from '@/books/records/category';
import { useFormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useLentShift } from '@/hooks/lending';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Chip, withFirst } from '@/ui/Chip';
import { FieldError } from '@/ui/fields/Field';
import { Later } from '@/ui/Later';
import { Inline, Stack } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { DateSheet } from '@/widgets/DateField';
import { Amounts } from './Amounts';
import { DayTotalHint } from './DayTotalHint';
import { Details } from './Details';
import { Payment } from './Payment';
import { PaymentSummary } from './PaymentSummary';
import { SavedActions } from './SavedActions';
import { SinceThen } from './SinceThen';
import { Tiles } from './Tiles';
import { TypeChoice } from './TypeChoice';
import { useSave } from './useSave';

interface Props {
  initial: Draft;
  categories: readonly Category[];
  /** It edits an entry that is in the book. */
  saved: boolean;
}

const FIELD_FOR = {
  amount: 'lines.0.amount',
  quantity: 'lines.0.quantity',
  lines: 'lines.0.amount',
  payments: 'paid',
  'payments.0.amount': 'paid',
} as const;

/** No amount is among these, so a key press draws only the parts that show one. */
const HEADING = ['id', 'type', 'date', 'dayTotal', 'categoryId', 'walletId'] as const;

function SaveButtons({
  withAnother,
  onSave,
}: {
  withAnother: boolean;
  onSave: (another: boolean) => unknown;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <Inline style={{ alignItems: 'stretch' }}>
      {withAnother && (
        <Button
          small
          kind="soft"
          label={t('form.saveAndAdd')}
          onPress={() => onSave(true)}
          testID="save-and-add"
          style={{ flex: 1 }}
        />
      )}
      <Button label={t('common.save')} onPress={() => onSave(false)} testID="save" style={{ flex: 1.3 }} />
    </Inline>
  );
}

export function TransactionForm({ initial, categories: all, saved }: Props): ReactElement {
  const { t, digits, nearDay } = useTranslator();
  const today = useToday();
  const lent = useLentShift() !== undefined;
  const form = useFormStore(initial, FIELD_FOR);
  const leave = useLeave(form.isDirty);
  const [pickingDate, setPickingDate] = useState(false);
  const [naming, setNaming] = useState(false);
  const [detailCalls, setDetailCalls] = useState(0);
  const { values: draft, field } = useFields(form, HEADING);
  const taken = useStore(
    form.state,
    useShallow(({ values }) =>
      Object.fromEntries(values.lines.flatMap(({ item, quantity }) => (item ? [[item.id, quantity]] : []))),
    ),
  );
  const date = field('date');
  // An entry keeps its category after that is archived.
  const categories = withFirst(all, initial.categoryId).filter(
    ({ id, type, archived }) => type === draft.type && (!archived || (saved && id === initial.categoryId)),
  );
  const category = categories.find(({ id }) => id === draft.categoryId) ?? categories[0];
  const choice = { categories, category, onCategory: (categoryId: string) => form.set({ categoryId }) };

  const record = useSave(form, initial, saved, category, () => setNaming(true));

  const startNext = (): void =>
    form.reset({
      ...newDraft(draft.type, draft.date, draft.walletId),
      categoryId: draft.categoryId,
      tag: form.now().tag,
    });
  const save = (another: boolean): Promise<unknown> => record(another ? startNext : leave);

  return (
    <Screen
      title={t(draft.dayTotal ? 'form.dayTotal' : `types.${draft.type}`)}
      titleControl={
        !draft.dayTotal &&
        !lent && (
          <TypeChoice chosen={draft.type} onPick={(type) => form.set(changeType(form.now(), type, digits))} />
        )
      }
      actions={
        <Chip
          stacked
          disabled={lent}
          icon={CalendarDays}
          label={nearDay(draft.date, today, 'short')}
          maxFontSizeMultiplier={1.15}
          onPress={() => setPickingDate(true)}
          testID="date"
          style={{ marginRight: space.m }}
        />
      }
      footer={
        <>
          <PaymentSummary form={form} />
          <Payment
            form={form}
            naming={naming}
            onNaming={setNaming}
            onMore={() => setDetailCalls(detailCalls + 1)}
          />
          <SaveButtons withAnother={!saved && !draft.dayTotal} onSave={save} />
        </>
      }
    >
      <Stack gap="s">
        <FieldError {...date} />
        {saved && <SavedActions draft={initial} leave={leave} />}
        {saved && <SinceThen entryId={initial.id} />}
        <Tiles
          {...choice}
          type={draft.type}
          dayTotal={draft.dayTotal}
          taken={taken}
          onItem={(item) => form.set(withOneMore(form.now(), item, digits))}
        />
        {draft.dayTotal && <DayTotalHint draft={draft} />}
        <Amounts key={draft.id} form={form} onSubmit={() => save(false)} />
      </Stack>
      <Later>
        <Details calls={detailCalls} form={form} {...choice} />
      </Later>

      {pickingDate && (
        <DateSheet
          title={t('common.date')}
          value={draft.date}
          onPick={date.onChange}
          onClose={() => setPickingDate(false)}
        />
      )}
    </Screen>
  );
}
