import { Linking } from 'react-native';
import { currentTranslator } from '@/i18n/useTranslator';
import { notify } from '@/ui/overlays/overlays';

/** Hands a number, and perhaps a text, to another app. The user sends it from there. */
export async function openLink(link: string): Promise<void> {
  await Linking.openURL(link).catch(() =>
    notify({ failed: true, text: currentTranslator().t('problems.noSuchApp') }),
  );
}
