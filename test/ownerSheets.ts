// Invented sheets of each kind that owners keep. Lines end at " / ", and the rows that should come in are as `rowsOf`
// gives them. The book starts on 1 January 2026, and today is 31 March 2026.

/** `agrees` and `differs by 10` are what the preview should say of the sheet's own sums; `unused 3` names a column. */
export type OwnerSheet = [kind: string, lines: string, rows: string, remark?: string];

export const LAYOUTS: OwnerSheet[] = [
  [
    'a receipt with its total on the first row',
    'Order,Date,Total,Quantity,Price / A1,2026-03-02,35,1,10 / A1,2026-03-02,,1,20 / A2,2026-03-03,,2,4',
    '03-02 +35 Sales; 03-03 +8 Sales',
  ],
  [
    'a day book with the total of its costs',
    'Day,Sales,Stock bought,Rent,Transport,Total costs / 2026-03-02,300,120,,10,130 / 2026-03-03,280,,100,10,110',
    '03-02 +300 Sales; 03-02 -120 Goods; 03-02 -10 Transport; 03-03 +280 Sales; 03-03 -100 Rent; 03-03 -10 Transport',
  ],
  [
    'a till with worked-out totals and its margin',
    'Date,Total,Gross income / 2026-03-02,548.9715,26.1415 / 2026-03-03,80.22,3.82 / 2026-03-04,489.048,23.288',
    '03-02 +548.97 Sales; 03-03 +80.22 Sales; 03-04 +489.05 Sales',
    'unused 2',
  ],
  [
    'a column for each cost',
    'Date,Sales,Rent,Transport,Wages / 13/03/2026,100,,5, / 14/03/2026,80,60,,20',
    '03-13 +100 Sales; 03-13 -5 Transport; 03-14 +80 Sales; 03-14 -60 Rent; 03-14 -20 Wages',
  ],
  [
    'a day book with its profit',
    'Fecha;Ventas;Compras;Gastos;Ganancia / 13/03/2026;100;40;5;55 / 14/03/2026;90;;10;80',
    '03-13 +100 Sales; 03-13 -40 Goods; 03-13 -5 Other costs; 03-14 +90 Sales; 03-14 -10 Other costs',
    'unused 4',
  ],
  [
    'a day book with its net as Total',
    'Date,Sales,Expenses,Total / 13/03/2026,100,5,95 / 14/03/2026,90,10,80',
    '03-13 +100 Sales; 03-13 -5 Other costs; 03-14 +90 Sales; 03-14 -10 Other costs',
    'unused 3',
  ],
  [
    'sales by wallet, with their total',
    'Date,Cash,M-Pesa,Total / 13/03/2026,100,50,150 / 14/03/2026,80,,80',
    '03-13 +100 Sales; 03-13 +50 Sales @M-Pesa; 03-14 +80 Sales',
  ],
  [
    'cash and credit sales, with totals of each side',
    'Date,Cash sales,Credit sales,Total sales,Rent,Ice,Total expenses / 13/03/2026,100,20,120,60,4,64 / 14/03/2026,80,,80,,3,3',
    '03-13 +100 Sales; 03-13 +20 Sales @Unnamed customer; 03-13 -60 Rent; 03-13 -4 Ice; 03-14 +80 Sales; 03-14 -3 Ice',
  ],
  [
    'a column for each product',
    'Date,Bread,Milk,Total / 13/03/2026,10,5,15 / 14/03/2026,8,4,12',
    '03-13 +15 Sales; 03-14 +12 Sales',
  ],
  [
    'an unknown column of amounts',
    'Date,Sales,Expenses,Chama / 13/03/2026,100,5,20 / 14/03/2026,90,,35',
    '03-13 +100 Sales; 03-13 -5 Other costs; 03-14 +90 Sales',
    'unused 3',
  ],
  [
    'two rows of headers',
    'Date,Details,Receipts,,Payments, / ,,Cash,Bank,Cash,Bank / 13/03/2026,Sales,100,40,, / 14/03/2026,Rent,,,,60',
    '03-13 +100 Sales; 03-13 +40 Sales @Bank; 03-14 -60 Rent @Bank',
  ],
  [
    'titles over the headers',
    ',Ingresos,,Gastos, / Fecha,Efectivo,Nequi,Luz,Hielo / 13/03/2026,100,40,9,3',
    '03-13 +100 Sales; 03-13 +40 Sales @Nequi; 03-13 -9 Power and water; 03-13 -3 Hielo',
  ],
  [
    'in and out of two wallets',
    'Date,Cash in,Cash out,Bank in,Bank out / 13/03/2026,100,5,40,7',
    '03-13 +100 Sales; 03-13 -5 Other costs; 03-13 +40 Sales @Bank; 03-13 -7 Other costs @Bank',
  ],
  [
    'in and out in brackets',
    'Date,Details,Amount (in),Amount (out) / 13/03/2026,Stall,100,5',
    '03-13 +100 Sales; 03-13 -5 Other costs',
  ],
  [
    'tables side by side with no gap',
    'Recettes;;;Dépenses;; / Date;Libellé;Montant;Date;Libellé;Montant / 13/03/2026;Beignets;100;14/03/2026;Huile;30 / ;;;15/03/2026;Loyer;60 / Total;;100;Total;;90',
    '03-13 +100 Sales; 03-14 -30 Other costs; 03-15 -60 Rent',
    'agrees',
  ],
  [
    'costs on the left',
    'GASTOS,,,VENTAS, / Fecha,Valor,,Fecha,Valor / 13/03/2026,7,,14/03/2026,100 / ,,,15/03/2026,50',
    '03-13 -7 Other costs; 03-14 +100 Sales; 03-15 +50 Sales',
  ],
  [
    'two tables with one date',
    'Date,Details,Income,Details,Expenses / 13/03/2026,Bread,100,Rent,60 / 14/03/2026,,,Bus,2',
    '03-13 +100 Sales; 03-13 -60 Rent; 03-14 -2 Transport',
  ],
  [
    'three tables',
    'Sales,,,Purchases,,,Expenses, / Date,Amount,,Date,Amount,,Date,Amount / 13/03/2026,100,,14/03/2026,40,,15/03/2026,5',
    '03-13 +100 Sales; 03-14 -40 Goods; 03-15 -5 Other costs',
  ],
  [
    'one table under another',
    'INCOME / Date,Details,Amount / 13/03/2026,Bread,100 / 14/03/2026,Milk,50 / ,Total,150 /  / EXPENSES / Date,Details,Amount / 15/03/2026,Rent,60 / ,Total,60',
    '03-13 +100 Sales; 03-14 +50 Sales; 03-15 -60 Rent',
    'agrees',
  ],
  [
    'sections under one header',
    'Date,Details,Amount / Ventas,, / 13/03/2026,Pan,100 / Gastos,, / 15/03/2026,Arriendo,60',
    '03-13 +100 Sales; 03-15 -60 Rent',
  ],
  [
    'a summary beside the rows',
    'Date,Details,In,Out,,, / 13/03/2026,Bread,100,,,Total in,150 / 14/03/2026,Milk,50,,,Total out,0',
    '03-13 +100 Sales; 03-14 +50 Sales',
    'unused 6',
  ],
  [
    'days of a month in the title',
    'Ventes de février 2026 / Jour;Ventes;Achats / 1;100; / 2;; / 3;80;30',
    '02-01 +100 Sales; 02-03 +80 Sales; 02-03 -30 Goods',
  ],
  [
    'weekdays and days',
    'Janvier 2026 / Jour;Ventes / lun. 5;100 / mar. 6;80',
    '01-05 +100 Sales; 01-06 +80 Sales',
  ],
  [
    'a weekday beside the date',
    'Day,Date,Sales / Friday,13-Mar,100 / Saturday,14-Mar,80',
    '03-13 +100 Sales; 03-14 +80 Sales',
  ],
  ['no year, over a new year', 'Date,Sales / 30/12,100 / 02/01,80', '2025-12-30 +100 Sales; 01-02 +80 Sales'],
  [
    'no year, and months that have not come',
    'Date,Sales / 15 Feb,100 / 15 Jun,80 / 15 Oct,70',
    '2025-02-15 +100 Sales; 2025-06-15 +80 Sales; 2025-10-15 +70 Sales',
  ],
  [
    'months as headings',
    'Date,Details,Amount / December 2025,, / 28,Bread,10 / January,, / 2nd,Milk,5',
    '2025-12-28 +10 Sales; 01-02 +5 Sales',
  ],
  [
    'a date on a row of its own',
    'Date,Item,Amount / 13/03/2026,, / ,Bread,10 / ,Milk,5 / 14/03/2026,, / ,Bread,7',
    '03-13 +10 Sales; 03-13 +5 Sales; 03-14 +7 Sales',
  ],
  [
    'a date in the title only',
    'Sales of 13 March 2026 / Item,Qty,Price / Bread,2,5 / Milk,1,3',
    '03-13 +10 Sales; 03-13 +3 Sales',
  ],
  [
    'ditto marks',
    'Date,Details,Amount / 13/03/2026,Bread,10 / idem,Milk,5',
    '03-13 +10 Sales; 03-13 +5 Sales',
  ],
  [
    'a bad date, with the rows under it',
    'Date,Details,Amount / 13/03/2026,Bread,10 / 31/02/2026,Milk,5 / ,Soap,4 / 14/03/2026,Tea,2',
    '03-13 +10 Sales; 03-14 +2 Sales',
  ],
  [
    'day, month and year apart',
    'Año,Mes,Día,Venta / 2026,2,27,100 / 2026,Marzo,2,80',
    '02-27 +100 Sales; 03-02 +80 Sales',
  ],
  ['no header', '13/03/2026,Bread,10 / 14/03/2026,Milk,5', '03-13 +10 Sales; 03-14 +5 Sales'],
  [
    'headers in another language',
    'Tarehe,Maelezo,Mapato,Matumizi,Salio / 13/03/2026,Mauzo,100,,600 / 14/03/2026,Kodi,,60,540 / 15/03/2026,Mauzo,30,,570',
    '03-13 +100 Sales; 03-14 -60 Other costs; 03-15 +30 Sales',
    'agrees',
  ],
  [
    'texts that tell sales from costs',
    'Date,Description,Amount / 13/03/2026,Sales,200 / 14/03/2026,Rent,60 / 15/03/2026,Bought stock,40',
    '03-13 +200 Sales; 03-14 -60 Rent; 03-15 -40 Goods',
  ],
  [
    'a list of costs',
    'Date,Item,Cost / 13/03/2026,Electricity,20 / 14/03/2026,Broom,3',
    '03-13 -20 Power and water; 03-14 -3 Other costs',
  ],
  [
    'a list of costs with one that came back',
    'Date,Expense,Amount / 13/03/2026,Rent,60 / 14/03/2026,Broom,3 / 15/03/2026,Broom returned,-3',
    '03-13 -60 Rent; 03-14 -3 Other costs',
  ],
  [
    'a total that runs on',
    'Date,Details,Amount,Total / 13/03/2026,Bread,10,10 / 14/03/2026,Milk,5,15 / 15/03/2026,Tea,7,22',
    '03-13 +10 Sales; 03-14 +5 Sales; 03-15 +7 Sales',
    'agrees',
  ],
  [
    'Valor as the price',
    'Fecha;Producto;Cantidad;Valor;Total / 13/03/2026;Pan;3;2;6 / 14/03/2026;Leche;2 lt;4;8',
    '03-13 +6 Sales; 03-14 +8 Sales',
  ],
  [
    'Cantidad as the amount',
    'Fecha,Concepto,Cantidad / 13/03/2026,Venta,100 / 14/03/2026,Renta,60',
    '03-13 +100 Sales; 03-14 -60 Rent',
  ],
  [
    'a stock sheet',
    'Date,Product,Opening stock,Added,Sold,Price,Total sales / 13/03/2026,Soda,10,5,3,2,6 / 13/03/2026,Water,20,0,4,1.5,6',
    '03-13 +6 Sales; 03-13 +6 Sales',
    'unused 2,3',
  ],
  [
    'stock as a column of a day book',
    'Date,Sales,Stock purchases,Stock / 13/03/2026,100,40,5',
    '03-13 +100 Sales; 03-13 -40 Goods; 03-13 -5 Goods',
  ],
  [
    'a cash book with two sides',
    ',CASH RECEIVED,,,CASH PAID,, / Date,Particulars,Amount,Date,Particulars,Amount / 01/03/2026,To Balance b/d,500,13/03/2026,By Rent,60 / 14/03/2026,To Sales,140,31/03/2026,By Balance c/d,580 / ,,640,,,640',
    '03-13 -60 Rent; 03-14 +140 Sales',
    'agrees',
  ],
  [
    'two sides under two rows of headers',
    'Fecha,Ingresos,,Egresos, / ,Concepto,Monto,Concepto,Monto / 13/03/2026,Ventas,100,Luz,20 / 14/03/2026,Ventas,50,,',
    '03-13 +100 Sales; 03-13 -20 Power and water; 03-14 +50 Sales',
  ],
  [
    'the till as the balance',
    'Jour;Recettes;Dépenses;Caisse / 13/03/2026;100;20;580 / 14/03/2026;50;;630 / 15/03/2026;10;;640',
    '03-13 +100 Sales; 03-13 -20 Other costs; 03-14 +50 Sales; 03-15 +10 Sales',
    'agrees',
  ],
  [
    'thousands with no cents',
    'Date,Item,Qty,Unit Price (₦),Amount (₦) / 13/03/2026,Noodles,5,₦200,"₦1,000" / 13/03/2026,Milo,2,"₦1,500","₦3,000"',
    '03-13 +1000 Sales; 03-13 +3000 Sales',
  ],
  [
    'the amount of an expense, beside the sales',
    'Date,Expenses,Amount,Sales / 13/03/2026,Bus,5,100 / 14/03/2026,Rent,60,80',
    '03-13 -5 Transport; 03-13 +100 Sales; 03-14 -60 Rent; 03-14 +80 Sales',
  ],
  [
    'an amount that is not the sales',
    'Date,Sales,Amount / 13/03/2026,100,5 / 14/03/2026,80,60',
    '03-13 +100 Sales; 03-14 +80 Sales',
    'unused 2',
  ],
  [
    'a type that could go either way',
    'Date,Type,Amount / 13/03/2026,Income,100 / 14/03/2026,Expense,30 / 15/03/2026,Loan,200',
    '03-13 +100 Sales; 03-14 -30 Other costs',
  ],
  [
    'no year, from December to March',
    'Date,Sales / 28/12,1 / 02/03,2 / 03/03,4 / 04/03,8 / 05/03,17 / 06/03,9',
    '2025-12-28 +1 Sales; 03-02 +2 Sales; 03-03 +4 Sales; 03-04 +8 Sales; 03-05 +17 Sales; 03-06 +9 Sales',
  ],
  [
    'no year, and one day that has not come',
    'Date,Sales / 01/03,1 / 02/03,2 / 03/03,4 / 04/03,8 / 05/03,17 / 16/04,9',
    '03-01 +1 Sales; 03-02 +2 Sales; 03-03 +4 Sales; 03-04 +8 Sales; 03-05 +17 Sales',
  ],
  [
    'units under the headers',
    'Fecha;Concepto;Debe;Haber;Saldo / dd/mm/aaaa;-;COP;COP;COP / 13/03/2026;Venta;300;;800 / 14/03/2026;Luz;;45;755',
    '03-13 +300 Sales; 03-14 -45 Power and water',
    'agrees',
  ],
  [
    'headers broken over two rows',
    'Date,Money,Money / ,in,out / 13/03/2026,300,45',
    '03-13 +300 Sales; 03-13 -45 Other costs',
  ],
  [
    'a year in the title, and another in a remark',
    'December 2025 / Printed by the till in 2026 / Date,Sales / 13/12,100',
    '2025-12-13 +100 Sales',
  ],
];

export const NOT_ENTRIES: OwnerSheet[] = [
  [
    'totals that take in the opening balance',
    'Date,Details,In,Out / 01/03/2026,Balance b/f,500, / 13/03/2026,Sales,120, / 14/03/2026,Rent,,70 / 31/03/2026,Balance c/f,,550 / ,,620,620',
    '03-13 +120 Sales; 03-14 -70 Rent',
    'agrees',
  ],
  [
    'subtotals and a grand total',
    'Date,Details,Amount / 13/02/2026,Bread,10 / 14/02/2026,Milk,5 / 28/02/2026,Subtotal February,15 / 13/03/2026,Bread,7 / 31/03/2026,Subtotal March,7 / ,GRAND TOTAL,22',
    '02-13 +10 Sales; 02-14 +5 Sales; 03-13 +7 Sales',
    'agrees',
  ],
  [
    'subtotals with no label',
    'Date,Details,Amount / 13/03/2026,Bread,10 / ,Milk,5 / ,,15 / 14/03/2026,Tea,7 / ,,7 / 15/03/2026,Tea,2 / ,Soap,4 / ,,6 / ,,28',
    '03-13 +10 Sales; 03-13 +5 Sales; 03-14 +7 Sales; 03-15 +2 Sales; 03-15 +4 Sales',
    'agrees',
  ],
  [
    'a dated total with no label',
    'Date,Details,In,Out / 13/03/2026,Bread,10, / 14/03/2026,Milk,5, / 15/03/2026,Bus,,2 / 31/03/2026,,15,2',
    '03-13 +10 Sales; 03-14 +5 Sales; 03-15 -2 Transport',
    'agrees',
  ],
  [
    'a sum by chance',
    'Date,Amount / 13/03/2026,10 / 14/03/2026,20 / 15/03/2026,30 / 16/03/2026,5',
    '03-13 +10 Sales; 03-14 +20 Sales; 03-15 +30 Sales; 03-16 +5 Sales',
  ],
  [
    'a sum by chance under one date',
    'Date,Details,Amount / 13/03/2026,Bread,10 / ,Milk,20 / ,Soap,30',
    '03-13 +10 Sales; 03-13 +20 Sales; 03-13 +30 Sales',
  ],
  [
    'a wrong total',
    'Date,Details,Amount / 13/03/2026,Bread,100 / 14/03/2026,Milk,50 / ,Total,160',
    '03-13 +100 Sales; 03-14 +50 Sales',
    'differs by 10',
  ],
  [
    'a wrong total with no label',
    'Date,Details,Amount / 13/03/2026,Bread,100 / 14/03/2026,Milk,50 / 15/03/2026,Tea,20 / ,,150',
    '03-13 +100 Sales; 03-14 +50 Sales; 03-15 +20 Sales',
    'differs by 20',
  ],
  [
    'a total over a row that cannot come in',
    'Date,Details,Amount / 13/03/2026,Bread,100 / 33/03/2026,Milk,50 / 15/03/2026,Tea,20 / ,,170',
    '03-13 +100 Sales; 03-15 +20 Sales',
    'differs by 50',
  ],
  [
    'a total on top',
    'Date,Details,Amount / ,Total,150 / 13/03/2026,Bread,100 / 14/03/2026,Milk,50',
    '03-13 +100 Sales; 03-14 +50 Sales',
    'agrees',
  ],
  [
    'a total for each type, and the profit',
    'Date,Type,Amount / 13/03/2026,Sale,100 / 14/03/2026,Expense,130 / 15/03/2026,Sale,20 / ,Total sales,120 / ,Total expenses,130 / ,Profit,-10',
    '03-13 +100 Sales; 03-14 -130 Other costs; 03-15 +20 Sales',
    'agrees',
  ],
  [
    'each day as its total',
    'Date,Details,In,Out / 13/03/2026,Total sales,100, / 13/03/2026,Rent,,60 / 14/03/2026,Total sales,100, / 15/03/2026,Total sales,80,',
    '03-13 +100 Sales; 03-13 -60 Rent; 03-14 +100 Sales; 03-15 +80 Sales',
  ],
  [
    'words that only look like labels',
    'Date,Details,In,Out / 13/03/2026,Bread,100, / 14/03/2026,Total petrol station,,20 / 15/03/2026,Balance paid by Awa,30, / 16/03/2026,Recarga de saldo,,5',
    '03-13 +100 Sales; 03-14 -20 Fuel; 03-15 +30 Sales; 03-16 -5 Phone',
  ],
  [
    'an opening with no label',
    'Date,Details,In,Out,Balance / 01/03/2026,,500,,500 / 13/03/2026,Bread,100,,600 / 14/03/2026,Rent,,60,540',
    '03-13 +100 Sales; 03-14 -60 Rent',
    'agrees',
  ],
  [
    'an opening in the balance alone',
    'Fecha;Concepto;Ingresos;Egresos;Saldo / ;Saldo anterior;;;500 / 13/03/2026;Ventas;100;;600 / 14/03/2026;Agua;;8;592',
    '03-13 +100 Sales; 03-14 -8 Power and water',
    'agrees',
  ],
  [
    'a balance carried over a page',
    'Date;Libellé;Entrées;Sorties / 13/03/2026;Ventes;100; / 13/03/2026;A reporter;100; / Date;Libellé;Entrées;Sorties / 14/03/2026;Report;100; / 14/03/2026;Ventes;50;',
    '03-13 +100 Sales; 03-14 +50 Sales',
  ],
  [
    'a balance that skips a row',
    'Date,Details,In,Out,Balance / 13/03/2026,Bread,100,,600 / 14/03/2026,Rent,,60,540 / 15/03/2026,Milk,30,,545 / 16/03/2026,Tea,5,,550',
    '03-13 +100 Sales; 03-14 -60 Rent; 03-15 +30 Sales; 03-16 +5 Sales',
    'differs by 25',
  ],
  [
    'cancelled and failed payments',
    'Fecha,Concepto,Monto,Estado / 13/03/2026,Pan,10,Aprobado / 14/03/2026,Pan,5,Rechazado / 15/03/2026,Pan,7,Anulada',
    '03-13 +10 Sales',
  ],
  [
    'a dated total of two rows',
    'Date,Debit,Credit / 13/03/2026,,100 / 14/03/2026,20, / 31/03/2026,20,100',
    '03-13 +100 Sales; 03-14 -20 Other costs',
    'agrees',
  ],
  [
    'what comes from last month',
    'Fecha,Detalle,Entrada,Salida / 01/03/2026,Viene del mes anterior,300, / 13/03/2026,Ventas,100, / 14/03/2026,Arriendo del mes anterior,,60 / 31/03/2026,Pasa al mes siguiente,,340',
    '03-13 +100 Sales; 03-14 -60 Rent',
    'agrees',
  ],
  [
    'an opening in other words',
    'Fecha,Descripción,Ingreso,Egreso / 13/03/2026,Caja chica inicial,1000, / 14/03/2026,Tacos,350,',
    '03-14 +350 Sales',
  ],
  [
    'a total in another language',
    'Tarehe,Maelezo,Kiasi / 13/03/2026,Mkate,10 / 14/03/2026,Maziwa,5 / ,Jumla,15',
    '03-13 +10 Sales; 03-14 +5 Sales',
    'agrees',
  ],
];

export const STATEMENTS: OwnerSheet[] = [
  [
    'Debit as money in',
    'Date,Particulars,Dr,Cr,Balance / 13/03/2026,Sales,300,,800 / 14/03/2026,Rent,,60,740',
    '03-13 +300 Sales; 03-14 -60 Rent',
    'agrees',
  ],
  [
    'Debe as money out',
    'Fecha;Concepto;Debe;Haber;Saldo / 13/03/2026;Cobro;;300;800 / 14/03/2026;Luz;45;;755',
    '03-13 +300 Sales; 03-14 -45 Power and water',
    'agrees',
  ],
  [
    'Debe as money in, newest first',
    'Fecha;Concepto;Debe;Haber;Saldo / 15/03/2026;Venta;110;;865 / 14/03/2026;Luz;;45;755 / 13/03/2026;Venta;300;;800',
    '03-13 +300 Sales; 03-14 -45 Power and water; 03-15 +110 Sales',
    'agrees',
  ],
  [
    'equal amounts, newest first',
    'Date,Debit,Credit,Balance / 15/03/2026,,10,130 / 14/03/2026,,10,120 / 13/03/2026,,10,110',
    '03-13 +10 Sales; 03-14 +10 Sales; 03-15 +10 Sales',
    'agrees',
  ],
  [
    'Debit and Credit with no balance',
    'Date;Libellé;Débit;Crédit / 13/03/2026;Remise;;300 / 14/03/2026;Loyer;60;',
    '03-13 +300 Sales; 03-14 -60 Rent',
  ],
  [
    'a balance at the end of each day',
    'Fecha,Detalle,Debe,Haber,Saldo / 13/03/2026,Venta,100,, / ,Venta,50,,650 / 14/03/2026,Luz,,45, / ,Venta,20,,625',
    '03-13 +100 Sales; 03-13 +50 Sales; 03-14 -45 Power and water; 03-14 +20 Sales',
    'agrees',
  ],
  [
    'amounts with no sign, and fees',
    'Date & Time,Payment Type,Amount,Fees,Balance,Transaction ID / 13 Mar 2026 09:10,CASH IN,100,0,600,7000000001 / 14 Mar 2026 10:00,TRANSFER,50,1,549,7000000002 / 15 Mar 2026 10:00,PAYMENT,20,0,569,7000000003',
    '03-13 +100 Sales; 03-14 -50 Other costs; 03-14 -1 Fees; 03-15 +20 Sales',
    'agrees',
  ],
  [
    'a column of CR and DR',
    'Txn Date,Value Date,Narration,Amount (KES),Dr/Cr / 13/03/2026,14/03/2026,Deposit,"1,200.00",CR / 14/03/2026,15/03/2026,Bank charges,30.00,DR',
    '03-13 +1200 Sales; 03-14 -30 Fees',
  ],
  [
    'CR and DR after the amount',
    'Date,Details,Amount / 13/03/2026,Deposit,120.00 CR / 14/03/2026,Taxi,30.00 DR',
    '03-13 +120 Sales; 03-14 -30 Transport',
  ],
  [
    'details and a summary above the rows',
    'Customer Name:,Corner Shop / Statement Period:,01 Mar 2026 - 31 Mar 2026 /  / TRANSACTION TYPE,PAID IN,PAID OUT / SEND MONEY:,0.00,120.00 / RECEIVED MONEY:,500.00,0.00 / TOTAL:,500.00,120.00 /  / Receipt No.,Completion Time,Details,Transaction Status,Paid In,Withdrawn,Balance / QA2,2026-03-14 11:00:05,Airtime purchase,Completed,,-120.00,380.00 / QA1,2026-03-13 09:10:00,Funds received,Completed,500.00,,500.00',
    '03-13 +500 Sales; 03-14 -120 Phone',
    'agrees',
  ],
  [
    'a till with gross, net and tax',
    'Date,Receipt number,Receipt type,Gross sales,Discounts,Net sales,Taxes,Total collected,Cost of goods,Gross profit,Payment type,Description,Store,Cashier name,Customer name,Status / 3/13/26 9:10 AM,1-1001,Sale,10.00,1.00,9.00,1.00,10.00,4.00,5.00,Cash,2 x Soap,Shop,Owner,,Closed / 3/14/26 9:15 AM,1-1002,Sale,20.00,0.00,20.00,2.00,22.00,8.00,12.00,Card,1 x Rice,Shop,Owner,,Closed / 3/15/26 9:15 AM,1-1003,Refund,-5.00,0.00,-5.00,0.00,-5.00,-2.00,-3.00,Cash,1 x Soap,Shop,Owner,,Closed / 3/16/26 9:15 AM,1-1004,Sale,7.00,0.00,7.00,0.00,7.00,2.00,5.00,Cash,1 x Oil,Shop,Owner,,Cancelled',
    '03-13 +10 Sales; 03-14 +22 Sales @Card; 03-15 -5 Refund',
    'unused 3,8,9',
  ],
  [
    'a till by item',
    'Date,Time,Category,Item,Qty,SKU,Gross Sales,Discounts,Net Sales,Tax,Transaction ID,Event Type / 2026-03-13,09:10:00,Drinks,Tea,2.0,101,$4.00,-$1.00,$3.00,$0.00,aB3xY,Payment / 2026-03-13,09:10:00,Food,Bun,1.0,102,$2.00,$0.00,$2.00,$0.00,aB3xY,Payment',
    '03-13 +3 Drinks; 03-13 +2 Food',
    'unused 6',
  ],
  [
    'a unit and a shop in the headers',
    'Date de vente;Ventes Boutique Awa (FCFA);Achats en FCFA / 13/03/2026;12 500;4 000',
    '03-13 +12500 Sales; 03-13 -4000 Goods',
  ],
  [
    'the same sales in two currencies',
    'Date,Sales KES,Sales USD / 13/03/2026,1300,10 / 14/03/2026,2600,20',
    '03-13 +1300 Sales; 03-14 +2600 Sales',
    'unused 2',
  ],
  [
    'a first row that goes as its type does',
    'Date;Type;Montant;Solde / 13/03/2026;Facture;50;950 / 14/03/2026;Client;200;1150 / 15/03/2026;Facture;30;1120',
    '03-13 -50 Other costs; 03-14 +200 Sales; 03-15 -30 Other costs',
    'agrees',
  ],
];

export const PAYING: OwnerSheet[] = [
  [
    'unpaid and its kin',
    'Date;Client;Montant;Statut / 13/03/2026;Awa;25;Impayé / 14/03/2026;Ben;10;Payé / 15/03/2026;awa;5;Non payé / 16/03/2026;Cara;7;En attente',
    '03-13 +25 Sales @Awa; 03-14 +10 Sales; 03-15 +5 Sales @Awa; 03-16 +7 Sales @Cara',
  ],
  [
    'yes and no',
    'Date,Customer,Amount,Paid? / 13/03/2026,Awa,25,No / 14/03/2026,Ben,10,Yes',
    '03-13 +25 Sales @Awa; 03-14 +10 Sales',
  ],
  [
    'yes for credit',
    'Fecha,Cliente,Valor,Fiado / 13/03/2026,Awa,25,Sí / 14/03/2026,Ben,10,No',
    '03-13 +25 Sales @Awa; 03-14 +10 Sales',
  ],
  [
    'a supplier',
    'Date,Supplier,Details,Amount,Payment / 13/03/2026,Mill,Flour stock,40,On credit / 14/03/2026,Landlord,Rent,60,Cash',
    '03-13 -40 Goods @Mill; 03-14 -60 Rent',
  ],
  [
    'part paid',
    'Date,Customer,Total,Paid,Balance / 13/03/2026,Awa,25,10,15 / 14/03/2026,Ben,10,10,0 / 15/03/2026,Cara,7,,7',
    '03-13 +25 Sales @Awa; 03-13 10 Awa>Cash; 03-14 +10 Sales; 03-15 +7 Sales @Cara',
  ],
  [
    'a debt that is collected',
    'Fecha,Tipo,Cliente,Valor,Medio de pago / 13/03/2026,Venta,Awa,25,Fiado / 14/03/2026,Abono,Awa,10,Nequi',
    '03-13 +25 Sales @Awa; 03-14 10 Awa>Nequi',
  ],
  [
    'wallets spelled in several ways',
    'Date,Amount,Paid by / 13/03/2026,1,M-Pesa / 14/03/2026,2,MPESA / 15/03/2026,3,Credit card / 16/03/2026,4,Zaad / 17/03/2026,5,cash',
    '03-13 +1 Sales @M-Pesa; 03-14 +2 Sales @M-Pesa; 03-15 +3 Sales @Credit card; 03-16 +4 Sales @Zaad; 03-17 +5 Sales',
  ],
  [
    'a remark that says unpaid',
    'Date,Customer,Item,Amount,Remarks / 13/03/2026,Awa,Bread,25,unpaid / 14/03/2026,Ben,Milk,10,',
    '03-13 +25 Sales @Awa; 03-14 +10 Sales',
  ],
  [
    'a credit sale as the type',
    'Date,Type,Name,Amount / 13/03/2026,Credit sale,Awa,25 / 14/03/2026,Cash sale,,10',
    '03-13 +25 Sales @Awa; 03-14 +10 Sales',
  ],
  [
    'ways of writing no cents',
    'Date;Amount / 13/03/2026;Ksh 1,200/= / 14/03/2026;30/- / 15/03/2026;€ 40,- / 16/03/2026;50.- / 17/03/2026;60/= KSh / 18/03/2026;2.50',
    '03-13 +1200 Sales; 03-14 +30 Sales; 03-15 +40 Sales; 03-16 +50 Sales; 03-17 +60 Sales; 03-18 +2.5 Sales',
  ],
  [
    'what is due and what is paid',
    'Date,Customer,Amount Due,Amount Paid / 13/03/2026,Awa,50,20 / 14/03/2026,Ben,30,30',
    '03-13 +50 Sales @Awa; 03-13 20 Awa>Cash; 03-14 +30 Sales',
  ],
];
