import { useEffect, useRef } from 'react';
import { currentTranslator } from '@/i18n/useTranslator';
import { confirm } from '@/ui/overlays/overlays';
import { dropTapGuard, guardAgainstSecondTap } from '@/ui/TapGuard';
import { useGo } from './navigation';

export function confirmDiscard(): Promise<boolean> {
  const { t } = currentTranslator();
  return confirm({
    title: t('common.discardTitle'),
    label: t('common.discard'),
    dismiss: t('common.keepWriting'),
    danger: true,
  });
}

/** Asks before typed values are lost by going back. Gives the function that leaves without asking, after a save. */
export function useLeave(isDirty: () => boolean): (how?: () => void) => void {
  const go = useGo();
  const free = useRef(false);
  useEffect(() => dropTapGuard(), []);
  // A form cannot be swiped away, so every way back passes here.
  useEffect(
    () =>
      go.addListener('beforeRemove', (event) => {
        if (free.current || !isDirty()) return;
        event.preventDefault();
        void confirmDiscard().then((agreed) => agreed && go.dispatch(event.data.action));
      }),
    [go, isDirty],
  );
  return (how) => {
    if (free.current) return;
    free.current = true;
    guardAgainstSecondTap();
    (how ?? go.goBack)();
  };
}
