import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { isTrade, type Draft } from '@/books/entries/draft';
import type { Account } from '@/books/records/account';
import type { TransactionType } from '@/books/records/kinds';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { Keypad } from '@/ui/fields/Keypad';
import { Later } from '@/ui/Later';
import { Stack } from '@/ui/Layout';
import { Scroll } from '@/ui/Scroll';
import { Basket } from './Basket';
import { CategoryField, CategoryLines, type CategoryProps } from './Categories';
import { Details } from './Details';
import { DueChips } from './DueChips';
import { Factors } from './Factors';
import { Split } from './Split';
import type { Counter } from './useCounter';

interface Props {
  form: FormStore<Draft>;
  type: TransactionType;
  counter: Counter;
  wallets: readonly Account[];
  choice: CategoryProps;
  /** The line that leads to items. Without it, the form starts from its category. */
  items: ReactNode;
  /** For a saved entry, what can be done with it, and what has happened to it since. */
  saved?: { actions: ReactNode; since: ReactNode };
  detailCalls: number;
  onLine: (lineId: string) => void;
  onSubmit: () => unknown;
}

/** All that is not the shelf. At most two lines stand above the keys, so that those are in view on the smallest phone. */
export function KeysView({
  form,
  type,
  counter,
  wallets,
  choice,
  items,
  saved,
  detailCalls,
  onLine,
  onSubmit,
}: Props): ReactElement {
  const onCredit = useStore(form.state, ({ values }) => values.personId !== null);
  const { view, isBasket, hasFactors, pad } = counter;
  const keys = view !== 'lines' && <Keypad onKey={pad.press} money={pad.active !== 'quantity'} />;
  if (view === 'split')
    return (
      <Scroll key="split">
        <Stack gap="xs">
          <Split form={form} wallets={wallets} pad={pad} onSubmit={onSubmit} />
          {keys}
        </Stack>
      </Scroll>
    );

  const start = items || <CategoryLines {...choice} />;
  // On credit, the day to pay by takes the room of the items.
  const startsLow = !!saved || (onCredit && !!items && hasFactors);
  const factors = hasFactors && <Factors form={form} pad={pad} onSubmit={onSubmit} />;
  return (
    <Scroll>
      <Stack gap="xs">
        {saved?.actions ?? (!startsLow && start)}
        {isTrade(type) && factors}
        {keys}
        {isBasket && <Basket form={form} onLine={onLine} />}
        {saved && <DueChips form={form} />}
        {startsLow && start}
        {!isTrade(type) && factors}
        {saved?.since}
      </Stack>
      <Later>
        <Details calls={detailCalls} form={form}>
          {!!items && <CategoryField {...choice} />}
        </Details>
      </Later>
    </Scroll>
  );
}
