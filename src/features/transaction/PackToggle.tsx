import type { ReactElement } from 'react';
import type { TransactionType } from '@/books/records/kinds';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Chip } from '@/ui/Chip';
import { PICTURES } from '@/ui/pictures/pictures';
import { priced, type DraftLine } from '@/books/entries/draftLine';

type Counted = Pick<DraftLine, 'item' | 'inPacks'>;

export function quantityLabel({ t }: Translator, { item, inPacks }: Counted): string {
  if (inPacks && item?.pack) return item.pack.name;
  return item?.unit ? `${t('common.quantity')} (${item.unit})` : t('common.quantity');
}

/** It changes no figure that the user gave, so a second time undoes it. */
export function withPacksToggled(line: DraftLine, type: TransactionType, digits: number): DraftLine {
  return priced({ ...line, inPacks: !line.inPacks }, type, digits);
}

/** Says whether the quantity counts packs. */
export function PackToggle({ line, onPress }: { line: Counted; onPress: () => void }): ReactElement | null {
  const { quantity } = useTranslator();
  if (!line.item?.pack) return null;
  const { pack, unit } = line.item;
  return (
    <Chip
      stacked
      icon={PICTURES.package}
      label={`${pack.name} ${quantity(pack.size, unit)}`}
      selected={line.inPacks}
      onPress={onPress}
      testID="in-packs"
      style={{ maxWidth: '60%' }}
    />
  );
}
