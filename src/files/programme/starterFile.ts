import { starterSchema, type Starter } from '@/books/programme/starter';
import { BUILT_IN } from '@/books/records/kinds';
import { BadFile } from '../backup/fault';
import { typedFile, type TypedFile } from './typedFile';

const format = typedFile({ type: 'starter', version: 1, schema: starterSchema, maxBytes: 20_000_000 });

function checked(starter: Starter): Starter {
  const { categories, wallets, items } = starter;
  for (const [list, records] of Object.entries({ categories, accounts: wallets, items }))
    if (new Set(records.map(({ id }) => id)).size < records.length) throw new BadFile('sameId', list);
  const stock = new Set(items.flatMap(({ id, kind }) => (kind === 'stock' ? id : [])));
  if (items.some(({ recipe }) => recipe?.inputs.some(({ itemId }) => !stock.has(itemId))))
    throw new BadFile('noSuch', 'items');
  if (wallets.some(({ id }) => id !== BUILT_IN.wallet && Object.values<string>(BUILT_IN).includes(id)))
    throw new BadFile('sameId', 'accounts');
  return starter;
}

export const starterFile: TypedFile<Starter> = {
  write: format.write,
  read: async (source) => checked(await format.read(source)),
};
