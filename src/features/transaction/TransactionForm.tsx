import { useState, type ReactElement } from 'react';
import { withOneMore } from '@/books/entries/basket';
import { changeType, defaultCategory, isTrade, nextDraft, type Draft } from '@/books/entries/draft';
import type { ShelfItem } from '@/books/entries/draftLine';
import type { TransactionType } from '@/books/records/kinds';
import { useBook, useProfile } from '@/hooks/book';
import { useFormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useLentShift } from '@/hooks/lending';
import { currentDay } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { Scanner } from '@/platform/Scanner';
import { getShelfItems } from '@/store/queries/counter';
import { withFirst } from '@/ui/Chip';
import { Inline, Stack } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { useKeyboardUp } from '@/ui/useKeyboardUp';
import { ItemSheet } from '@/widgets/ItemPicker';
import { SaveButtons } from '@/widgets/SaveButtons';
import { AmountBar } from './AmountBar';
import { DateChip } from './DateChip';
import { DueChips } from './DueChips';
import { Favourites, ItemWays } from './ItemWays';
import { KeysView } from './KeysView';
import { LineSheet, type OpenLine } from './LineSheet';
import { linkableKinds } from './LinkedItem';
import type { LoadedForm } from './loadForm';
import { Payment } from './Payment';
import { PaymentSummary } from './PaymentSummary';
import { SavedActions } from './SavedActions';
import { Shelf } from './Shelf';
import { SinceThen } from './SinceThen';
import { TypeChoice } from './TypeChoice';
import { useCounter } from './useCounter';
import { useDayOfStart } from './useDayOfStart';
import { useKeptDraft } from './useKeptDraft';
import { useSave } from './useSave';
import { useScanning } from './useScanning';
import { useShelfItem } from './useShelfItem';
import { rememberWay } from './views';

const FIELD_FOR = {
  amount: 'lines.0.amount',
  quantity: 'lines.0.quantity',
  lines: 'lines.0.amount',
  payments: 'parts',
} as const;

/** No amount is among these, so a key or a tile draws only the parts that show one. */
const HEADING = ['id', 'type', 'categoryId'] as const;

export function TransactionForm(loaded: LoadedForm): ReactElement {
  const { initial, saved, resumed, wallets } = loaded;
  const { t, digits } = useTranslator();
  const book = useBook();
  const { modules } = useProfile();
  const lent = useLentShift() !== undefined;
  const form = useFormStore(initial, FIELD_FOR);
  const leave = useLeave(() => form.isDirty() || (resumed && form.now().id === initial.id));
  useKeptDraft(form, loaded);
  useDayOfStart(form, saved);
  const { id, type, categoryId } = useFields(form, HEADING).values;
  const counter = useCounter(form, loaded, wallets);
  const { view, show } = counter;
  const [naming, setNaming] = useState(false);
  const [finding, setFinding] = useState(false);
  const [openLine, setOpenLine] = useState<OpenLine | null>(null);
  const [detailCalls, setDetailCalls] = useState(0);
  const keyboardUp = useKeyboardUp();

  // An entry keeps its category after that is archived.
  const categories = withFirst(loaded.categories, saved ? initial.categoryId : null).filter(
    (each) => each.type === type && (!each.archived || (saved && each.id === initial.categoryId)),
  );
  const category = categories.find((each) => each.id === categoryId) ?? defaultCategory(type, categories);
  const choice = { categories, category, onCategory: (chosen: string) => form.set({ categoryId: chosen }) };

  const addItem = (item: ShelfItem): void => form.set(withOneMore(form.now(), item, digits));
  const editLine = (lineId: string): void => setOpenLine({ lineId });
  const withShelfItem = useShelfItem(form);
  /** Its tile may be out of sight, so its line is shown. */
  const addFound = (itemId: string): void =>
    withShelfItem(itemId, (item) => {
      addItem(item);
      show('lines');
    });
  const scanner = useScanning(form, addFound);

  async function chooseType(next: TransactionType): Promise<void> {
    const ids = form.now().lines.flatMap(({ item }) => item?.id ?? []);
    const items = ids.length === 0 ? [] : await book.read((db) => getShelfItems(db, next, ids));
    const lines = form
      .now()
      .lines.map((line) => ({ ...line, item: items.find((item) => item.id === line.item?.id) ?? line.item }));
    form.set(changeType({ ...form.now(), lines }, next, digits));
  }

  const record = useSave(form, loaded, choice, {
    whoOwes: () => setNaming(true),
    mend: (lineId) =>
      counter.isBasket ? setOpenLine({ lineId, refused: true }) : view !== 'keys' && show('keys'),
  });
  const save = (another: boolean): Promise<unknown> =>
    record((draft: Draft) => {
      if (!saved) rememberWay(book.name, draft, loaded.shelf, counter.sawShelf());
      if (!another) return leave();
      form.reset(nextDraft(draft, currentDay()));
      setDetailCalls(0);
      show(counter.sawShelf() && draft.lines.some(({ item }) => item) ? 'shelf' : 'keys');
    });
  const submit = (): Promise<unknown> => save(false);

  function showDetails(): void {
    if (view === 'shelf' || view === 'split') show('lines');
    setDetailCalls(detailCalls + 1);
  }
  const ways = (
    <ItemWays
      view={view}
      hasShelf={counter.hasShelf}
      isBasket={counter.isBasket}
      onView={(next) => {
        setDetailCalls(0);
        show(next);
      }}
      onFind={() => setFinding(true)}
    />
  );

  return (
    <Screen
      list
      title={t(`types.${type}`)}
      titleControl={!lent && <TypeChoice chosen={type} onPick={(next) => void chooseType(next)} />}
      actions={<DateChip form={form} />}
      footer={
        <Stack gap="xs">
          <PaymentSummary form={form} wallets={wallets} splitting={view === 'split'} />
          <Stack gap="xs" style={keyboardUp && !naming && { display: 'none' }}>
            {!saved && <DueChips form={form} />}
            <Payment
              form={form}
              wallets={wallets}
              naming={naming}
              onNaming={setNaming}
              splitting={view === 'split'}
              onSplitting={(splitting) => (splitting ? show('split') : view === 'split' && show('lines'))}
              onMore={showDetails}
            />
          </Stack>
          <SaveButtons withAnother={!saved} onSave={save} />
        </Stack>
      }
    >
      <AmountBar
        key={id}
        form={form}
        pad={counter.pad}
        keys={view === 'keys'}
        onKeys={() => {
          setDetailCalls(0);
          show('keys');
        }}
        onSubmit={submit}
      />
      {view === 'shelf' && isTrade(type) ? (
        <Shelf form={form} type={type} onItem={addItem} onLine={editLine}>
          {ways}
        </Shelf>
      ) : (
        <KeysView
          key={`keys-${id}`}
          form={form}
          type={type}
          counter={counter}
          wallets={wallets}
          choice={choice}
          items={
            modules.inventory &&
            isTrade(type) && (
              <Inline gap="xs">
                {ways}
                {type === 'sale' && <Favourites form={form} onItem={addItem} />}
              </Inline>
            )
          }
          saved={
            saved
              ? {
                  actions: <SavedActions draft={initial} leave={leave} />,
                  since: <SinceThen entryId={initial.id} />,
                }
              : undefined
          }
          detailCalls={detailCalls}
          onLine={editLine}
          onSubmit={submit}
        />
      )}
      {loaded.shelf.hasCodes && isTrade(type) && (
        <Scanner key={view === 'shelf' ? 'shelf' : 'scanner'} {...scanner} />
      )}
      {finding && (
        <ItemSheet
          searching={counter.hasShelf}
          title={t('form.addItem')}
          kinds={linkableKinds(type)}
          onPick={(item) => addFound(item.id)}
          onClose={() => setFinding(false)}
        />
      )}
      {openLine && <LineSheet {...openLine} form={form} onClose={() => setOpenLine(null)} />}
    </Screen>
  );
}
