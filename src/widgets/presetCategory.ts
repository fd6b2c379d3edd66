import type { TransactionType } from '@/books/kinds';
import type { TextKey } from '@/i18n/translate';
import type { Words } from '@/i18n/words';
import type { PresetCategory } from '@/store/categories';
import type { PictureName } from '@/ui/pictures';

export type PresetName = TextKey extends infer Key
  ? Key extends `presets.${infer Name}`
    ? Name
    : never
  : never;

/** A bundled category, labelled in the user's language. */
export function presetCategory(
  { t }: Words,
  type: TransactionType,
  preset: PresetName,
  icon: PictureName,
): PresetCategory {
  return { type, preset, icon, label: t(`presets.${preset}`) };
}

export function equipmentCategory(words: Words): PresetCategory {
  return presetCategory(words, 'purchase', 'equipment', 'hammer');
}
