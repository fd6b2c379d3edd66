import EyeOff from '@icons/eye-off';
import type { ReactElement } from 'react';
import { starterFile } from '@/files/programme/starterFile';
import { useOnce } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { starterOf } from '@/store/programme/starter';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { ShareFileButton } from './ShareFileButton';
import { StarterContents } from './StarterContents';

export function ShareStarterScreen(): ReactElement {
  const { t } = useTranslator();
  const starter = useOnce(starterOf);
  return (
    <Screen
      title={t('starter.title')}
      footer={
        starter && (
          <ShareFileButton
            label={t('common.share')}
            title={t('starter.title')}
            text={() => starterFile.write(starter)}
          />
        )
      }
    >
      <Text>{t('starter.how', { button: t('backup.restore') })}</Text>
      <Callout tone="in" icon={EyeOff} text={t('starter.notIn')} />
      {starter && <StarterContents starter={starter} />}
    </Screen>
  );
}
