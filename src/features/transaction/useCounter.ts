import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { isTrade, type Draft } from '@/books/entries/draft';
import type { Account } from '@/books/records/account';
import { isInLot } from '@/books/records/tag';
import { useProfile } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { usePad, type Pad } from '@/ui/fields/usePad';
import type { LoadedForm } from './loadForm';
import { partName } from './Split';
import type { View } from './views';

export interface Counter {
  view: View;
  show: (view: View) => void;
  /** Whether the shelf has been on show since the form opened. */
  sawShelf: () => boolean;
  hasShelf: boolean;
  isBasket: boolean;
  /** A quantity and a unit price stand with the keys. */
  hasFactors: boolean;
  pad: Pad;
}

function namesQuantity(draft: Draft): boolean {
  return (
    draft.type !== 'sale' ||
    isInLot(draft) ||
    draft.lines.some(({ item, quantity, unitPrice }) => (item ?? quantity ?? unitPrice) !== null)
  );
}

/** What is on show under the amount, and which field the keys write to. No figure changes any of it. */
export function useCounter(form: FormStore<Draft>, loaded: LoadedForm, wallets: readonly Account[]): Counter {
  const { askQuantity } = useProfile();
  const [chosen, choose] = useState(loaded.view);
  const saw = useRef(loaded.view === 'shelf');
  const hasShelf = useStore(form.state, ({ values }) => loaded.shelf.stocked && isTrade(values.type));
  const isBasket = useStore(form.state, ({ values }) => values.lines.length > 1);
  const hasFactors = useStore(form.state, ({ values }) => askQuantity || namesQuantity(values)) && !isBasket;
  const view = (chosen === 'shelf' && !hasShelf) || (chosen === 'lines' && !isBasket) ? 'keys' : chosen;
  const fields =
    view === 'split' ? wallets.map(({ id }) => partName(id)) : hasFactors ? ['quantity', 'price'] : [];
  const pad = usePad(['amount', ...fields]);

  function show(next: View): void {
    if (next === 'shelf') {
      saw.current = true;
      Keyboard.dismiss();
    }
    choose(next);
    if (next !== 'split') return pad.choose('amount');
    // The usual wallet takes the rest, so the keys start at another. On credit, the person takes it.
    const { walletId, personId, parts } = form.now();
    const first = personId === null ? wallets.find(({ id }) => id !== walletId)?.id : undefined;
    pad.choose(partName(first ?? walletId));
    form.set({ parts: { ...Object.fromEntries(wallets.map(({ id }) => [id, null])), ...parts } });
  }
  return { view, show, sawShelf: () => saw.current, hasShelf, isBasket, hasFactors, pad };
}
