import ChevronDown from '@icons/chevron-down';
import ChevronUp from '@icons/chevron-up';
import Grip from '@icons/grip-vertical';
import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import DragList, { type DragListRenderItemInfo } from 'react-native-draglist';
import type { Category } from '@/books/records/category';
import { TRANSACTION_TYPES, type TransactionType } from '@/books/records/kinds';
import { useLive } from '@/hooks/book';
import { useAction } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { archiveCategory, orderCategories } from '@/store/commands/categories';
import { listCategories } from '@/store/queries/lookups';
import { Button, IconButton } from '@/ui/Button';
import { Chip, Strip } from '@/ui/Chip';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Icon } from '@/ui/pictures/Icon';
import { directionOf, lookOf } from '@/ui/pictures/looks';
import { Picture } from '@/ui/pictures/Picture';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { CategorySheet } from './CategorySheet';

/** A browser would take a finger on the handle for scrolling. */
const HANDLE = { paddingVertical: space.l, paddingHorizontal: space.s, touchAction: 'none' } as ViewStyle;

export default function CategoriesScreen(): ReactElement {
  const { t, nameOf } = useTranslator();
  const act = useAction();
  const [type, setType] = useState<TransactionType>('sale');
  const [edited, setEdited] = useState<Category | 'new' | null>(null);
  const ofType = useLive(listCategories)?.filter((category) => category.type === type) ?? [];
  const [usable, archived] = [
    ofType.filter((each) => !each.archived),
    ofType.filter((each) => each.archived),
  ];

  async function move(from: number, to: number): Promise<void> {
    if (from === to) return;
    const ids = usable.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    await act((writer) => orderCategories(writer, ids), { done: t('common.saved') });
  }
  const renderItem = ({
    item,
    index,
    onDragStart,
    onDragEnd,
  }: DragListRenderItemInfo<Category>): ReactElement => (
    <Card flush style={{ marginBottom: space.s }}>
      <Inline gap="none">
        {/* In a browser, a Pressable would end the drag as the list takes it over. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={onDragStart}
          onResponderRelease={onDragEnd}
          testID={`drag-${item.id}`}
          style={HANDLE}
        >
          <Icon shape={Grip} colour="muted" />
        </View>
        <Touchable onPress={() => setEdited(item)} testID="category" style={{ flex: 1 }}>
          <Inline wrap>
            <Picture {...lookOf(item)} size={34} />
            <Text type="strong" maxFontSizeMultiplier={1.4} style={{ flexGrow: 1, flexBasis: 100 }}>
              {nameOf(item)}
            </Text>
          </Inline>
        </Touchable>
        <IconButton
          icon={ChevronUp}
          label={t('categories.up', { name: nameOf(item) })}
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
          testID={`up-${item.id}`}
        />
        <IconButton
          icon={ChevronDown}
          label={t('categories.down', { name: nameOf(item) })}
          disabled={index === usable.length - 1}
          onPress={() => move(index, index + 1)}
          testID={`down-${item.id}`}
        />
      </Inline>
    </Card>
  );

  return (
    <Screen
      list
      title={t('categories.title')}
      footer={
        <Button
          icon={Plus}
          label={t('categories.add')}
          onPress={() => setEdited('new')}
          testID="add-category"
        />
      }
    >
      <Stack style={{ paddingHorizontal: space.l, paddingBottom: space.m }}>
        <Strip>
          {TRANSACTION_TYPES.map((each) => (
            <Chip
              key={each}
              icon={directionOf(each).shape}
              label={t(`types.${each}`)}
              selected={each === type}
              onPress={() => setType(each)}
              testID={`type-${each}`}
            />
          ))}
        </Strip>
      </Stack>
      <DragList
        key={type}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: space.l, paddingBottom: space.l }}
        data={usable}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        onReordered={move}
        ListFooterComponent={
          archived.length === 0 ? null : (
            <Section title={t('common.archived')}>
              {archived.map((each) => (
                <Row
                  key={each.id}
                  title={nameOf(each)}
                  detail={t('common.unarchive')}
                  look={{ ...lookOf(each), tint: 'neutral' }}
                  onPress={() =>
                    act((writer) => archiveCategory(writer, each.id, false), { done: t('common.saved') })
                  }
                  testID={`unarchive-${each.id}`}
                />
              ))}
            </Section>
          )
        }
      />

      {edited && (
        <CategorySheet
          type={type}
          category={edited === 'new' ? undefined : edited}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}
