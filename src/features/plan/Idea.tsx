import { useState, type ReactElement } from 'react';
import type { Plan } from '@/books/plan/records';
import { useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { activityOf } from '@/presets/starterKits';
import { changePlan } from '@/store/commands/plan';
import type { Bound } from '@/ui/fields/Field';
import { TextField } from '@/ui/fields/TextField';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { FormSheet } from '@/widgets/FormSheet';
import { IDEA, type IdeaField } from './steps';

const ICONS = {
  product: PICTURES.shoppingBag,
  customers: PICTURES.users,
  place: PICTURES.mapPin,
  competitors: PICTURES.store,
  needs: PICTURES.wrench,
};

/** With an example from the user's own line of work. */
export function IdeaAnswer({ name, ...field }: Bound<string> & { name: IdeaField }): ReactElement {
  const { t } = useTranslator();
  const example = t(`plan.examples.${activityOf(useProfile().activityType)}.${name}`);
  return (
    <TextField
      multiline
      maxLength={500}
      label={t(`plan.idea.${name}`)}
      hint={t('guide.example', { example })}
      {...field}
    />
  );
}

function IdeaSheet({
  name,
  plan,
  onClose,
}: {
  name: IdeaField;
  plan: Plan;
  onClose: () => void;
}): ReactElement {
  const form = useRecordForm({ answer: plan[name] });
  return (
    <FormSheet
      title={useTranslator().t(`guide.ask.${name}`)}
      form={form}
      command={(writer) => changePlan(writer, { [name]: form.values.answer })}
      onClose={onClose}
    >
      <IdeaAnswer name={name} {...form.field('answer')} />
    </FormSheet>
  );
}

export function Idea({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslator();
  const [edited, setEdited] = useState<IdeaField>();
  return (
    <Section title={t('plan.ideaTitle')}>
      {IDEA.map((name) => (
        <Row
          key={name}
          title={t(`plan.idea.${name}`)}
          detail={plan[name] || t(`guide.ask.${name}`)}
          look={{ shape: ICONS[name], tint: plan[name] ? 'accent' : 'neutral' }}
          onPress={plan.closedOn ? undefined : () => setEdited(name)}
          testID={`idea-${name}`}
        />
      ))}
      {edited && <IdeaSheet name={edited} plan={plan} onClose={() => setEdited(undefined)} />}
    </Section>
  );
}
