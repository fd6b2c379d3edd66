import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { valueMoved } from '@/store/inventory';
import { getItem } from '@/store/lookups';
import { SignFigure } from '@/ui/Fact';
import { Stack } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLive } from '@/widgets/book';
import { useParams } from '@/widgets/navigation';
import { MovementList } from './MovementList';

/** The movements behind a report's figure for one item, each at its value. */
export default function MovementsScreen(): ReactElement {
  const { t, money, days } = useWords();
  const { itemId, label, sign, ...filter } = useParams<'Movements'>();
  const item = useLive(getItem, itemId);
  const value = useLive(valueMoved, { ...filter, itemId });
  if (!item || value === undefined) return <Screen list title={t('common.item')} />;
  const header = (
    <Stack gap="s" style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
      <Text colour="muted">{days(filter.range)}</Text>
      <SignFigure label={label} figure={money(sign * value)} testID="value-moved" />
    </Stack>
  );
  return (
    <Screen list title={item.name}>
      <MovementList {...filter} item={item} header={header} valueSign={sign} />
    </Screen>
  );
}
