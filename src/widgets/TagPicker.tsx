import { useState, type ReactElement } from 'react';
import { linkTo, type Tag, type TagLink } from '@/books/records/tag';
import { useLiveSoon } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { allTags } from '@/store/queries/tags';
import { Chip } from '@/ui/Chip';
import type { Bound } from '@/ui/fields/Field';
import { PickerField } from '@/ui/fields/PickerField';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { PICTURES } from '@/ui/pictures/pictures';
import { lookOfTag } from '@/ui/pictures/tagLook';

interface Props extends Pick<Bound<TagLink | null>, 'value' | 'onChange'> {
  /** For what no lot can hold, such as equipment. */
  activitiesOnly?: boolean;
}

function questionOf({ activitiesOnly }: Props): 'tags.whichActivity' | 'tags.which' {
  return activitiesOnly ? 'tags.whichActivity' : 'tags.which';
}

/** The open ones, and the one that the entry has even if it is closed. */
function useOffered({ value, activitiesOnly }: Props): { offered: Tag[]; chosen?: Tag } {
  const all = useLiveSoon(allTags) ?? [];
  const [first] = useState(value?.tagId);
  return {
    offered: all.filter(
      ({ id, kind, closedOn }) =>
        id === first || (closedOn === null && (kind === 'activity' || !activitiesOnly)),
    ),
    chosen: all.find(({ id }) => id === value?.tagId),
  };
}

const NONE = '';

function TagSheet({
  offered,
  onClose,
  ...props
}: Props & { offered: Tag[]; onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const { value, onChange } = props;
  function pick(id: string): void {
    onClose();
    const tag = offered.find((each) => each.id === id);
    onChange(tag ? linkTo(tag) : null);
  }
  return (
    <PickerSheet
      title={t(questionOf(props))}
      chosen={value?.tagId ?? NONE}
      onPick={pick}
      onClose={onClose}
      options={[
        ...offered.map((tag) => ({
          id: tag.id,
          title: tag.name,
          detail: t(`tags.chosen.${tag.kind}`),
          look: lookOfTag(tag),
        })),
        { id: NONE, title: t('tags.none'), look: { shape: PICTURES.store, tint: 'neutral' } },
      ]}
    />
  );
}

/** Chooses an entry's lot or activity. It is not there until the book has one. */
export function TagField(props: Props): ReactElement | null {
  const { t } = useTranslator();
  const [open, setOpen] = useState(false);
  const { offered, chosen } = useOffered(props);
  if (offered.length === 0) return null;
  return (
    <>
      <PickerField
        label={t(questionOf(props))}
        text={chosen?.name ?? t('tags.none')}
        look={chosen && lookOfTag(chosen)}
        onPress={() => setOpen(true)}
        testID="tag"
      />
      {open && <TagSheet {...props} offered={offered} onClose={() => setOpen(false)} />}
    </>
  );
}

const MAX_LETTERS = 9;

/** The same in the little room beside Save. */
export function TagChip(props: Props): ReactElement | null {
  const { t, labelled } = useTranslator();
  const [open, setOpen] = useState(false);
  const { offered, chosen } = useOffered(props);
  if (offered.length === 0) return null;
  const letters = [...(chosen?.name ?? t('tags.for'))];
  return (
    <>
      <Chip
        stacked
        maxFontSizeMultiplier={1.15}
        icon={chosen ? lookOfTag(chosen).shape : PICTURES.tag}
        label={
          letters.length > MAX_LETTERS ? `${letters.slice(0, MAX_LETTERS - 1).join('')}…` : letters.join('')
        }
        aria-label={chosen && labelled(t(questionOf(props)), chosen.name)}
        selected={chosen ? true : undefined}
        onPress={() => setOpen(true)}
        testID="tag"
      />
      {open && <TagSheet {...props} offered={offered} onClose={() => setOpen(false)} />}
    </>
  );
}
