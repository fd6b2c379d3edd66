import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { currentWords } from '@/i18n/useWords';
import { confirm } from '@/ui/overlays';
import { useGo } from './navigation';

export function confirmDiscard(): Promise<boolean> {
  const { t } = currentWords();
  return confirm({
    title: t('common.discardTitle'),
    label: t('common.discard'),
    dismiss: t('common.keepWriting'),
    danger: true,
  });
}

/** Asks before typed values are lost by going back. Gives the function that leaves without asking, after a save. */
export function useLeave(dirty: boolean): (how?: () => void) => void {
  const go = useGo();
  const free = useRef(false);
  usePreventRemove(dirty, ({ data }) => {
    if (free.current) go.dispatch(data.action);
    else void confirmDiscard().then((agreed) => agreed && go.dispatch(data.action));
  });
  return (how = go.goBack) => {
    if (free.current) return;
    free.current = true;
    how();
  };
}
