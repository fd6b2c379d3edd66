import Repeat from '@icons/repeat';
import type { ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';

/** Starts a new record, dated today, from the one that a form is editing. */
export function AgainButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslator();
  return <Button kind="soft" icon={Repeat} label={t('form.again')} onPress={onPress} testID="again" />;
}
