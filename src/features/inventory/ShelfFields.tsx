import Pin from '@icons/pin';
import type { ReactElement } from 'react';
import { useLiveSoon } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { itemGroups } from '@/store/queries/counter';
import { Chip, Strip } from '@/ui/Chip';
import { Toggle } from '@/ui/fields/Choice';
import type { Bound } from '@/ui/fields/Field';
import { TextField } from '@/ui/fields/TextField';
import { Card, Stack } from '@/ui/Layout';

interface Props {
  group: Bound<string>;
  code: Bound<string>;
  pinned: Bound<boolean>;
}

/** How an item is found on the selling screen. */
export function ShelfFields({ group, code, pinned }: Props): ReactElement {
  const { t } = useTranslator();
  const groups = useLiveSoon(itemGroups) ?? [];
  return (
    <>
      <Stack gap="s">
        <TextField label={t('shelf.group')} placeholder={t('shelf.groupExample')} maxLength={30} {...group} />
        {groups.length > 0 && (
          <Strip>
            {groups.map((name) => (
              <Chip
                key={name}
                label={name}
                selected={name === group.value}
                onPress={() => group.onChange(name === group.value ? '' : name)}
                testID={`group-${name}`}
              />
            ))}
          </Strip>
        )}
      </Stack>
      <TextField
        label={t('shelf.code')}
        hint={t('shelf.codeHow')}
        maxLength={40}
        autoCapitalize="none"
        autoCorrect={false}
        {...code}
      />
      <Card flush>
        <Toggle title={t('shelf.pinned')} look={{ shape: Pin }} {...pinned} />
      </Card>
    </>
  );
}
