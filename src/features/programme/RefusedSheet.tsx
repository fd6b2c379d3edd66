import FileX from '@icons/file-x';
import type { ReactElement } from 'react';
import type { Refused } from '@/files/programme/summaryFile';
import { useTranslator } from '@/i18n/useTranslator';
import { Card } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/overlays/Sheet';
import { Row } from '@/ui/Row';

/** More than this needs a list of its own. */
const FEW = 20;

export function RefusedSheet({
  refused,
  onClose,
}: {
  refused: Refused[];
  onClose: () => void;
}): ReactElement {
  const { t, whole, problem } = useTranslator();
  const count = refused.length;
  const row = (file: Refused, place: number): ReactElement => (
    <Row
      key={place}
      title={file.name}
      detail={problem(file.problem)}
      look={{ shape: FileX, tint: 'out' }}
      testID="refused-file"
    />
  );
  return (
    <Sheet
      tall={count > FEW}
      title={t('overview.refused', { count, number: whole(count) })}
      onClose={onClose}
    >
      {count > FEW ? (
        <List data={refused} renderItem={({ item, index }) => row(item, index)} />
      ) : (
        <Card flush>{refused.map(row)}</Card>
      )}
    </Sheet>
  );
}
