import type { ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { Choice } from '@/ui/fields/Choice';

/** The reason that a count stores. With none, what is missing was lost. */
export type Missing = 'soldUnnamed' | null;

interface Props {
  label: string;
  value: Missing;
  onChange: (value: Missing) => void;
}

export function MissingReason({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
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
