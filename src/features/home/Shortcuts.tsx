import ChartColumn from '@icons/chart-column';
import LayoutGrid from '@icons/layout-grid';
import type { ReactElement } from 'react';
import { BUILT_IN } from '@/books/records/kinds';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { Inline } from '@/ui/Layout';
import { Icon, type IconShape } from '@/ui/pictures/Icon';
import { EVENING } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export function Shortcuts(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const styles = useStyles();
  const shortcut = (testID: string, icon: IconShape, label: string, onPress: () => void): ReactElement => (
    <Touchable onPress={onPress} testID={testID} style={styles.shortcut}>
      <Icon shape={icon} colour="accent" size={20} />
      <Text type="small" colour="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <Inline wrap gap="xs" style={{ alignItems: 'stretch' }}>
      {shortcut('close-day', EVENING.shape, t('common.closeDay'), () => go.navigate('CloseDay'))}
      {shortcut('took-for-home', PICTURES.house, t('common.tookForHome'), () =>
        go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: BUILT_IN.owner }),
      )}
      {shortcut('open-reports', ChartColumn, t('common.reports'), () => go.navigate('Reports'))}
      {shortcut('open-more', LayoutGrid, t('home.more'), () => go.navigate('More'))}
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  shortcut: {
    flexGrow: 1,
    flexBasis: textWide(66),
    alignItems: 'center',
    justifyContent: 'flex-start',
    padding: space.xs,
    paddingTop: 6,
    borderRadius: radius.m,
    backgroundColor: colours.accentSoft,
  },
}));
