import type { ReactElement } from 'react';
import type { TransactionType } from '@/books/records/kinds';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Chip } from '@/ui/Chip';
import { PICTURES } from '@/ui/pictures/pictures';
import { priced, type DraftLine } from '@/books/entries/draftLine';

export function quantityLabel({ t }: Translator, { item, inPacks }: DraftLine): string {
  if (inPacks && item?.pack) return item.pack.name;
  return item?.unit ? `${t('common.quantity')} (${item.unit})` : t('common.quantity');
}

interface Props {
  line: DraftLine;
  type: TransactionType;
  onChange: (line: DraftLine) => void;
}

/** Says whether the quantity counts packs. It changes no figure that the user gave, so a second tap undoes it. */
export function PackToggle({ line, type, onChange }: Props): ReactElement | null {
  const { quantity, digits } = useTranslator();
  if (!line.item?.pack) return null;
  const { pack, unit } = line.item;
  return (
    <Chip
      stacked
      icon={PICTURES.package}
      label={`${pack.name} ${quantity(pack.size, unit)}`}
      selected={line.inPacks}
      onPress={() => onChange(priced({ ...line, inPacks: !line.inPacks }, type, digits))}
      testID="in-packs"
      style={{ maxWidth: '60%' }}
    />
  );
}
