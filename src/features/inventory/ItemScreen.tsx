import Diff from '@icons/diff';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { Item } from '@/books/records/item';
import { useLive } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { giveOpeningCost } from '@/store/commands/itemCorrections';
import { deleteItem } from '@/store/commands/items';
import { getItem } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { NumberField } from '@/ui/fields/NumberField';
import { Inline, Stack } from '@/ui/Layout';
import { MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Heading } from '@/ui/Text';
import { space } from '@/ui/theme';
import { FormSheet } from '@/widgets/FormSheet';
import { RemoveButton } from '@/widgets/RemoveButton';
import { AdjustSheet } from './AdjustSheet';
import { BatchSheet } from './BatchSheet';
import { EquipmentLog } from './EquipmentLog';
import { ItemFacts } from './ItemFacts';
import { MovementList } from './MovementList';

function OpeningCostSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const form = useRecordForm({ unitCost: null as number | null });
  return (
    <FormSheet
      title={item.name}
      form={form}
      command={(writer) => giveOpeningCost(writer, item.id, form.values.unitCost)}
      onClose={onClose}
    >
      <NumberField
        kind="price"
        label={t('stock.askCost')}
        hint={t('stock.fromTheStart')}
        {...form.field('unitCost')}
      />
    </FormSheet>
  );
}

export default function ItemScreen(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const { itemId } = useParams<'Item'>();
  const item = useLive(getItem, itemId);
  const [sheet, setSheet] = useState<'adjust' | 'batch' | 'cost'>();
  // Deleting the purchase of some equipment deletes the item too.
  const gone = useIsFocused() && item === null;
  useEffect(() => void (gone && go.goBack()), [gone, go]);
  if (!item) return <Screen title={t('common.item')} />;

  const [stock, asset] = [item.kind === 'stock', item.kind === 'asset'];
  const grow = { flexGrow: 1 };
  const header = (
    <Stack style={{ paddingHorizontal: space.l }}>
      <ItemFacts item={item} onGiveCost={() => setSheet('cost')} />
      <Inline wrap>
        {!asset && (
          <Chip
            style={grow}
            icon={MONEY_IN.shape}
            label={t('stock.sell')}
            onPress={() => go.navigate('TransactionForm', { type: 'sale', itemId })}
            testID="sell"
          />
        )}
        {stock && (
          <Chip
            style={grow}
            icon={MONEY_OUT.shape}
            label={t('stock.buy')}
            onPress={() => go.navigate('TransactionForm', { type: 'purchase', itemId })}
            testID="buy"
          />
        )}
        {stock && item.recipe && (
          <Chip
            style={grow}
            icon={PICTURES.chefHat}
            label={t('stock.make')}
            onPress={() => setSheet('batch')}
            testID="make"
          />
        )}
        {!asset && (
          <Chip
            style={grow}
            icon={PICTURES.cookingPot}
            label={t(
              item.recipe?.inputs.length ? 'recipe.title' : stock ? 'recipe.iMakeIt' : 'recipe.whatItUses',
            )}
            onPress={() => go.navigate('Recipe', { itemId })}
            testID="recipe"
          />
        )}
        {asset && item.quantity > 0 && (
          <Chip
            style={grow}
            icon={PICTURES.handCoins}
            label={t('disposal.title')}
            onPress={() => go.navigate('DisposalForm', { itemId })}
            testID="dispose"
          />
        )}
        <RemoveButton table="items" record={item} remove={deleteItem} onGone={() => undefined} />
      </Inline>
      {item.kind !== 'service' && <Heading type="strong">{t('common.history')}</Heading>}
    </Stack>
  );
  const footer = (
    <Inline style={{ alignItems: 'stretch' }}>
      <Button
        grow
        kind="soft"
        label={t('common.edit')}
        onPress={() => go.navigate('ItemForm', { itemId })}
        testID="edit"
      />
      {item.kind !== 'service' && (
        <Button
          grow
          icon={Diff}
          label={t('stock.adjust')}
          onPress={() => setSheet('adjust')}
          testID="adjust-stock"
          style={{ flexShrink: 1 }}
        />
      )}
    </Inline>
  );
  return (
    <Screen list title={item.name} footer={footer}>
      {asset ? <EquipmentLog item={item} header={header} /> : <MovementList item={item} header={header} />}
      {sheet === 'cost' && <OpeningCostSheet item={item} onClose={() => setSheet(undefined)} />}
      {sheet === 'adjust' && <AdjustSheet item={item} onClose={() => setSheet(undefined)} />}
      {sheet === 'batch' && <BatchSheet item={item} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
