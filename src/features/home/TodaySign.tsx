import type { ReactElement } from 'react';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import type { HomeFigures } from '@/store/queries/home';
import { Inline, Sign } from '@/ui/Layout';
import { Icon, type IconShape } from '@/ui/pictures/Icon';
import { PICTURES } from '@/ui/pictures/pictures';
import { Fitted, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface HalfProps {
  label: string;
  icon: IconShape;
  figure: string;
  /** Of the longer figure, so that both are of one size. */
  characters: number;
  onPress: () => void;
  testID: string;
  figureTestID: string;
}

function Half({ label, icon, figure, characters, onPress, testID, figureTestID }: HalfProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      testID={testID}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: textWide(120) }}
    >
      <Inline gap="xs">
        <Icon shape={icon} colour="onSignMuted" size={16} />
        <Text type="small" colour="onSignMuted">
          {label}
        </Text>
      </Inline>
      <Fitted type="amount" colour="onSign" characters={characters} testID={figureTestID}>
        {figure}
      </Fitted>
    </Touchable>
  );
}

/** Currency signs and group marks are narrower than the digits that `Fitted` reckons with. */
const NARROWER = 0.9;

export function TodaySign({ figures }: { figures: HomeFigures }): ReactElement {
  const { t, money } = useTranslator();
  const go = useGo();
  const today = useToday();
  const [sales, cash] = [money(figures.todaySales), money(figures.cash)];
  const characters = Math.max(sales.length, cash.length) * NARROWER;
  const title = t('home.todaySales');
  return (
    <Sign compact>
      <Inline wrap gap="none" style={{ columnGap: space.m }}>
        <Half
          label={title}
          icon={PICTURES.shoppingBag}
          figure={sales}
          characters={characters}
          onPress={() =>
            go.navigate('Entries', { title, range: { from: today, to: today }, types: ['sale'] })
          }
          testID="open-today-sales"
          figureTestID="today-sales"
        />
        <Half
          label={t('common.cashBalance')}
          icon={PICTURES.wallet}
          figure={cash}
          characters={characters}
          onPress={() => go.navigate('Money')}
          testID="open-money"
          figureTestID="cash-balance"
        />
      </Inline>
    </Sign>
  );
}
