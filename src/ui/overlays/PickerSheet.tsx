import Check from '@icons/check';
import SearchX from '@icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { SearchBox } from '../fields/TextField';
import { Stack } from '../Layout';
import { List } from '../List';
import { Icon } from '../pictures/Icon';
import { Row, type RowProps } from '../Row';
import { EmptyState } from '../Status';
import { space } from '../theme';
import { Sheet } from './Sheet';

export type PickerOption = { id: string } & Omit<RowProps, 'onPress' | 'end' | 'testID'>;

interface Props {
  title: string;
  /** Undefined while they load. */
  options: readonly PickerOption[] | undefined;
  chosen?: string | null;
  onPick: (id: string) => void;
  onClose: () => void;
  search?: { value: string; onChange: (value: string) => void; label?: string };
  /** What an empty list says. */
  empty?: string;
  footer?: ReactNode;
}

/** A list to choose one thing from. Each row has the test id `option-<id>`. */
export function PickerSheet({
  title,
  options,
  chosen,
  onPick,
  onClose,
  search,
  empty,
  footer,
}: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Sheet tall title={title} onClose={onClose} footer={footer}>
      {search && (
        <Stack style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
          <SearchBox {...search} testID="picker-search" />
        </Stack>
      )}
      <List
        data={options}
        topOn={search?.value}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, ...row } }) => (
          <Row
            {...row}
            end={id === chosen && <Icon shape={Check} colour="accent" />}
            onPress={() => onPick(id)}
            testID={`option-${id}`}
          />
        )}
        ListEmptyComponent={
          options && (
            <EmptyState look={{ shape: SearchX, tint: 'neutral' }} text={empty ?? t('common.nothingFound')} />
          )
        }
      />
    </Sheet>
  );
}
