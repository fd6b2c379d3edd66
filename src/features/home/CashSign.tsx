import ChevronRight from '@icons/chevron-right';
import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/money';
import { useWords } from '@/i18n/useWords';
import { Icon } from '@/ui/Icon';
import { Inline, Sign } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures';
import { steady } from '@/ui/steady';
import { Fitted, Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useGo } from '@/widgets/navigation';

export const CashSign = steady(function CashSign({ cash }: { cash: Thousandths }): ReactElement {
  const { t, money } = useWords();
  const go = useGo();
  return (
    <Touchable onPress={() => go.navigate('Money')} testID="open-money">
      <Sign gap="none">
        <Inline>
          <Icon shape={PICTURES.wallet} colour="onSignMuted" size={18} />
          <Text type="label" colour="onSignMuted" style={{ flex: 1 }}>
            {t('common.cashBalance')}
          </Text>
          <Icon shape={ChevronRight} colour="onSignMuted" size={18} />
        </Inline>
        <Fitted type="display" colour="onSign" testID="cash-balance">
          {money(cash)}
        </Fitted>
      </Sign>
    </Touchable>
  );
});
