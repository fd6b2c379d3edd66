import { useState, type ReactElement } from 'react';
import { COLUMNS, isBlank, type Column, type Sheet, type Subject } from '@/files/sheets/columns';
import { useTranslator } from '@/i18n/useTranslator';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

const NONE = 'none';

/** Each column of the file with its first value, and what it is taken for. */
export function ColumnFields({
  sheet,
  subject,
  onChange,
}: {
  sheet: Sheet;
  subject: Subject;
  onChange: (sheet: Sheet) => void;
}): ReactElement {
  const { t } = useTranslator();
  const [edited, setEdited] = useState<number>();
  const { table, header, columns } = sheet;
  const nameOf = (column: Column | null): string =>
    column ? t(`sheets.columns.${column}`) : t('sheets.notUsed');
  const shown = (place: number): string =>
    [
      table[header]?.[place],
      table.slice(header + 1, header + 20).find((row) => !isBlank(row[place]))?.[place],
    ]
      .filter((cell) => !isBlank(cell))
      .join(': ')
      .slice(0, 60);
  function pick(id: string): void {
    setEdited(undefined);
    onChange({
      ...sheet,
      columns: columns.map((column, place) =>
        place === edited ? (id === NONE ? null : (id as Column)) : column === id ? null : column,
      ),
    });
  }
  return (
    <Section title={t('sheets.columnsTitle')}>
      {columns.map((column, place) => (
        <Row
          key={place}
          title={nameOf(column)}
          detail={shown(place)}
          onPress={() => setEdited(place)}
          testID={`column-${place}`}
        />
      ))}
      {edited !== undefined && (
        <PickerSheet
          title={shown(edited) || t('sheets.columnsTitle')}
          chosen={columns[edited] ?? NONE}
          options={[null, ...COLUMNS[subject]].map((column) => ({
            id: column ?? NONE,
            title: nameOf(column),
          }))}
          onPick={pick}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Section>
  );
}
