import { useState, type ReactElement } from 'react';
import { useLive } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { loosePurchases, type LoosePurchase } from '@/store/queries/recent';
import { Choice } from '@/ui/fields/Choice';
import type { Bound } from '@/ui/fields/Field';
import { PickerField } from '@/ui/fields/PickerField';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { WalletField } from '@/widgets/AccountPicker';

export interface ArrivalValues {
  how: 'had' | 'bought';
  walletId: string;
  /** The purchase that is in the books already. */
  entryId: string | null;
}

const NOT_YET = 'new';

interface Props extends Bound<ArrivalValues> {
  onLink: (purchase: LoosePurchase) => void;
}

/** Asks where a new item came from, so that nothing is counted twice. */
export function ArrivalFields({ value, onChange, onLink }: Props): ReactElement {
  const { t, money, day } = useTranslator();
  const [open, setOpen] = useState(false);
  const purchases = useLive(loosePurchases) ?? [];
  const options = [
    { id: NOT_YET, title: t('stock.recordNow') },
    ...purchases.map(({ id, date, amount, note }) => ({
      id,
      title: `${day(date)} · ${money(amount)}`,
      detail: note,
    })),
  ];
  const chosen = value.entryId ?? NOT_YET;
  const bought = value.how === 'bought';
  function pick(id: string): void {
    setOpen(false);
    const purchase = purchases.find((each) => each.id === id);
    onChange({ ...value, entryId: purchase?.id ?? null });
    if (purchase) onLink(purchase);
  }
  return (
    <>
      <Choice
        label={t('stock.cameFrom')}
        hint={value.entryId === null || !bought ? t(`stock.means.${value.how}`) : undefined}
        value={value.how}
        options={(['had', 'bought'] as const).map((how) => ({ value: how, label: t(`stock.came.${how}`) }))}
        onChange={(how) => onChange({ ...value, how })}
        testID="came"
      />
      {bought && purchases.length > 0 && (
        <PickerField
          label={t('stock.whichPurchase')}
          text={options.find(({ id }) => id === chosen)?.title ?? t('common.saved')}
          onPress={() => setOpen(true)}
          testID="which-purchase"
        />
      )}
      {bought && value.entryId === null && (
        <WalletField
          label={t('common.wallet')}
          value={value.walletId}
          onChange={(walletId) => onChange({ ...value, walletId })}
        />
      )}
      {open && (
        <PickerSheet
          title={t('stock.whichPurchase')}
          options={options}
          chosen={chosen}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
