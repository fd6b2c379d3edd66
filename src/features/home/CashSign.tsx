import ChevronRight from '@icons/chevron-right';
import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline, Sign } from '@/ui/Layout';
import { Icon } from '@/ui/pictures/Icon';
import { PICTURES } from '@/ui/pictures/pictures';
import { Fitted, Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function CashSign({ cash }: { cash: Thousandths }): ReactElement {
  const { t, money } = useTranslator();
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
}
