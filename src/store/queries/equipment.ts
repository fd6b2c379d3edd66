import { sql } from 'drizzle-orm';
import type { EquipmentHistory } from '@/books/equipment/depreciation';
import type { Db } from '../database/book';
import { statement } from '../database/prepared';
import { listed } from '../database/sql';

const histories = statement(
  () => sql`select json_group_array(json_object('id', id, 'name', name, 'unitCost', unitCost,
      'purchaseDate', purchaseDate, 'usefulLifeMonths', usefulLifeMonths, 'digits', digits,
      'moves', json((select json_group_array(json_object('date', date, 'delta', delta) order by date, seq, step)
        from movements where itemId = items.id and delta <> 0)),
      'purchases', json((select json_group_array(json_object('date', date, 'amount', amount) order by date, seq)
        from entryItems cross join postings using (itemId, seq) where itemId = items.id and postings.kind = 'purchase'))))
    from items where kind = 'asset'`,
);

export async function equipmentHistories(db: Db): Promise<EquipmentHistory[]> {
  return listed(await histories(db));
}
