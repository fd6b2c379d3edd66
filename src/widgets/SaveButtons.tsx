import Check from '@icons/check';
import type { ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';

interface Props {
  withAnother: boolean;
  onSave: (another: boolean) => unknown;
}

export function SaveButtons({ withAnother, onSave }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Inline gap="xs" style={{ alignItems: 'stretch' }}>
      {withAnother && (
        <Button
          small
          kind="soft"
          label={t('form.saveAndAdd')}
          onPress={() => onSave(true)}
          testID="save-and-add"
          style={{ flex: 1, paddingHorizontal: 4 }}
        />
      )}
      <Button
        icon={Check}
        label={t('common.save')}
        onPress={() => onSave(false)}
        testID="save"
        style={{ flex: 1.6, paddingHorizontal: 4 }}
      />
    </Inline>
  );
}
