import type { ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { Choice } from '@/ui/fields/Choice';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';

/** The reason that a count stores: what is missing was sold, or the owner says that it was lost. */
export type Missing = 'soldUnnamed' | 'other';

interface Props {
  label: string;
  /** Null where nothing was said. */
  value: Missing | null;
  onChange: (value: Missing) => void;
}

export function MissingReason({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const options = [
    { value: 'soldUnnamed', label: t('count.sold'), icon: lookOf({ type: 'sale' }).shape },
    { value: 'other', label: t('count.lost'), icon: PICTURES.egg },
  ] as const;
  return <Choice label={label} value={value} options={options} onChange={onChange} testID="reason" />;
}
