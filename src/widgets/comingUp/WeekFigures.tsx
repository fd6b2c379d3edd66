import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import type { Week } from '@/books/promises/dues';
import { useTranslator } from '@/i18n/useTranslator';
import { FigureCell } from '@/ui/figures/FigureCell';
import { Inline, Stack } from '@/ui/Layout';
import { MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { Callout } from '@/ui/Status';
import { space } from '@/ui/theme';

/** What should come in and go out within a week, and whether the cash covers it. It stands in a flush card. */
export function WeekFigures({ week, onPress }: { week: Week; onPress?: () => void }): ReactElement {
  const { t, money } = useTranslator();
  const { comingIn, goingOut, warning } = week;
  return (
    <>
      <Inline wrap gap="none">
        <FigureCell
          label={t('comingUp.in')}
          look={MONEY_IN}
          figure={money(comingIn)}
          onPress={onPress}
          testID="coming-in"
        />
        <FigureCell
          label={t('comingUp.out')}
          look={MONEY_OUT}
          figure={money(goingOut)}
          onPress={onPress}
          testID="going-out"
        />
      </Inline>
      {warning && (
        <Stack style={{ paddingHorizontal: space.m, paddingBottom: space.m }}>
          <Callout
            icon={TriangleAlert}
            tone={warning.kind === 'missing' ? 'out' : 'warning'}
            text={t(`comingUp.warning.${warning.kind}`, { amount: money(warning.amount) })}
            testID="cash-warning"
          />
        </Stack>
      )}
    </>
  );
}
