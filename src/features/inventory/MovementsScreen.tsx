import type { ReactElement } from 'react';
import { useLive } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { valueMoved } from '@/store/queries/inventory';
import { getItem } from '@/store/queries/lookups';
import { SignFigure } from '@/ui/figures/Fact';
import { Stack } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { MovementList } from './MovementList';

/** The movements behind a report's figure for one item, each at its value. */
export default function MovementsScreen(): ReactElement {
  const { t, money, days } = useTranslator();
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
