import type { TransactionType } from '@/books/records/kinds';
import type { TextKey } from '@/i18n/translate';
import type { Translator } from '@/i18n/translator';
import type { PresetCategory } from '@/store/commands/categories';
import type { PictureName } from '@/ui/pictures/pictures';

export type PresetName = TextKey extends infer Key
  ? Key extends `presets.${infer Name}`
    ? Name
    : never
  : never;

/** A bundled category, labelled in the user's language. */
export function presetCategory(
  { t }: Translator,
  type: TransactionType,
  preset: PresetName,
  icon: PictureName,
): PresetCategory {
  return { type, preset, icon, label: t(`presets.${preset}`) };
}

export function equipmentCategory(translator: Translator): PresetCategory {
  return presetCategory(translator, 'purchase', 'equipment', 'hammer');
}
