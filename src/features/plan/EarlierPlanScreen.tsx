import type { ReactElement } from 'react';
import { useLive, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { print } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { getPlan } from '@/store/commands/plan';
import { Button } from '@/ui/Button';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Comparison } from './Comparison';
import { FundingSummary } from './Funding';
import { Idea } from './Idea';
import { planDocument } from './planDocument';
import { Startup } from './Startup';

export default function EarlierPlanScreen(): ReactElement | null {
  const translator = useTranslator();
  const today = useToday();
  const { name, startDate } = useProfile();
  const setting = { startDate, today, digits: translator.digits };
  const whole = useLive(getPlan, useParams<'EarlierPlan'>().planId);
  if (!whole) return null;
  return (
    <Screen
      title={translator.t('plan.until', { day: translator.day(whole.plan.closedOn ?? today) })}
      footer={
        <Button
          icon={PICTURES.printer}
          label={translator.t('common.print')}
          onPress={() => print(planDocument(translator, name, whole, setting, null))}
          testID="print"
        />
      }
    >
      <Comparison whole={whole} />
      <Idea plan={whole.plan} />
      {whole.costs.length > 0 && (
        <Startup whole={whole}>
          <FundingSummary whole={whole} prospects={null} />
        </Startup>
      )}
    </Screen>
  );
}
