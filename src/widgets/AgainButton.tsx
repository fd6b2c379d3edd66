import Repeat from '@icons/repeat';
import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Button } from '@/ui/Button';

/** Starts a new record, dated today, from the one that a form is editing. */
export function AgainButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useWords();
  return <Button kind="soft" icon={Repeat} label={t('form.again')} onPress={onPress} testID="again" />;
}
