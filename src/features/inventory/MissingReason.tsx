import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Choice } from '@/ui/Choice';

/** The reason that a count stores. With none, what is missing was lost. */
export type Missing = 'soldUnnamed' | null;

interface Props {
  label: string;
  value: Missing;
  onChange: (value: Missing) => void;
}

export function MissingReason({ label, value, onChange }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Choice
      label={label}
      value={value ?? 'other'}
      options={[
        { value: 'other', label: t('count.lost') },
        { value: 'soldUnnamed', label: t('stock.reasons.soldUnnamed') },
      ]}
      onChange={(chosen) => onChange(chosen === 'other' ? null : chosen)}
      testID="reason"
    />
  );
}
