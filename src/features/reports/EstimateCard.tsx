import ChevronRight from '@icons/chevron-right';
import ClipboardCheck from '@icons/clipboard-check';
import type { ReactElement } from 'react';
import type { DayRange } from '@/books/calendar/day';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Layout';
import { Icon, type IconShape } from '@/ui/pictures/Icon';
import { PICTURES } from '@/ui/pictures/pictures';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ESTIMATE_LOOK, type Report } from './report';
import { useOpen } from './useOpen';

export function ShelfButton(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  return (
    <Button
      icon={PICTURES.package}
      label={t('estimate.question')}
      onPress={() => go.navigate('ShelfValueForm')}
      testID="ask-shelf"
    />
  );
}

export function CountButton(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  return (
    <Button
      kind="soft"
      icon={ClipboardCheck}
      label={t('count.title')}
      onPress={() => go.navigate('StockCount')}
      testID="open-count"
    />
  );
}

/** Under a figure that is an estimate: its range, and the ways to narrow it, the shortest first. */
export function EstimateCard({
  range,
  askShelf,
}: {
  range: DayRange;
  askShelf: Report['askShelf'];
}): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const open = useOpen();
  const styles = useStyles();
  const link = (label: string, shape: IconShape, onPress: () => unknown, testID: string): ReactElement => (
    <Touchable onPress={onPress} testID={testID} style={styles.link}>
      <Icon shape={shape} colour="warning" size={20} />
      <Text type="label" style={styles.label}>
        {label}
      </Text>
      <Icon shape={ChevronRight} colour="warning" size={18} />
    </Touchable>
  );
  return (
    <Stack gap="none" style={styles.card}>
      {link(
        t('estimate.seeRange'),
        ESTIMATE_LOOK.shape,
        () => open.report('estimate', range),
        'earned-estimate',
      )}
      {askShelf &&
        link(t('estimate.question'), PICTURES.package, () => go.navigate('ShelfValueForm'), 'ask-shelf')}
      {askShelf?.byItem &&
        link(t('estimate.orCount'), ClipboardCheck, () => go.navigate('StockCount'), 'open-count')}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { backgroundColor: colours.warningSoft, borderRadius: radius.m },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
  label: { flex: 1 },
}));
