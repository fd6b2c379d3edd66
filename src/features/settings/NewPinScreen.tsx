import type { ReactElement } from 'react';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { notify } from '@/ui/overlays/overlays';
import { Screen } from '@/ui/Screen';
import { NewPin } from '@/widgets/NewPin';

/** A screen and not a sheet, so that a stray tap cannot close it. */
export default function NewPinScreen(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  function done(): void {
    go.goBack();
    notify({ text: t('pin.isOn') });
  }
  return (
    <Screen title={t('pin.title')}>
      <NewPin onDone={done} />
    </Screen>
  );
}
