import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { getPlan } from '@/store/plan';
import { Button } from '@/ui/Button';
import { PICTURES } from '@/ui/pictures';
import { Screen } from '@/ui/Screen';
import { useLive, useProfile } from '@/widgets/book';
import { print } from '@/widgets/handOver';
import { useParams } from '@/widgets/navigation';
import { useToday } from '@/widgets/today';
import { Comparison } from './Comparison';
import { Idea } from './Idea';
import { planDocument } from './planDocument';
import { Startup } from './Startup';

export default function EarlierPlanScreen(): ReactElement | null {
  const words = useWords();
  const today = useToday();
  const { name } = useProfile();
  const whole = useLive(getPlan, useParams<'EarlierPlan'>().planId);
  if (!whole) return null;
  return (
    <Screen
      title={words.t('plan.until', { day: words.day(whole.plan.closedOn ?? today) })}
      footer={
        <Button
          icon={PICTURES.printer}
          label={words.t('common.print')}
          onPress={() => print(planDocument(words, name, whole, [], today))}
          testID="print"
        />
      }
    >
      <Comparison months={whole.months} />
      <Idea plan={whole.plan} />
      {whole.costs.length > 0 && <Startup whole={whole} />}
    </Screen>
  );
}
