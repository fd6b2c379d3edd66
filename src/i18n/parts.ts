import accounting_en from './parts/accounting/en.json';
import backup_en from './parts/backup/en.json';
import debts_en from './parts/debts/en.json';
import inventory_en from './parts/inventory/en.json';
import plan_en from './parts/plan/en.json';
import reports_en from './parts/reports/en.json';
import settings_en from './parts/settings/en.json';
import sheets_en from './parts/sheets/en.json';
import shell_en from './parts/shell/en.json';
import accounting_fr from './parts/accounting/fr.json';
import backup_fr from './parts/backup/fr.json';
import debts_fr from './parts/debts/fr.json';
import inventory_fr from './parts/inventory/fr.json';
import plan_fr from './parts/plan/fr.json';
import reports_fr from './parts/reports/fr.json';
import settings_fr from './parts/settings/fr.json';
import sheets_fr from './parts/sheets/fr.json';
import shell_fr from './parts/shell/fr.json';
import accounting_es from './parts/accounting/es.json';
import backup_es from './parts/backup/es.json';
import debts_es from './parts/debts/es.json';
import inventory_es from './parts/inventory/es.json';
import plan_es from './parts/plan/es.json';
import reports_es from './parts/reports/es.json';
import settings_es from './parts/settings/es.json';
import sheets_es from './parts/sheets/es.json';
import shell_es from './parts/shell/es.json';
export const PARTS: Record<string, object[]> = {
  en: [
    accounting_en,
    backup_en,
    debts_en,
    inventory_en,
    plan_en,
    reports_en,
    settings_en,
    sheets_en,
    shell_en,
  ],
  fr: [
    accounting_fr,
    backup_fr,
    debts_fr,
    inventory_fr,
    plan_fr,
    reports_fr,
    settings_fr,
    sheets_fr,
    shell_fr,
  ],
  es: [
    accounting_es,
    backup_es,
    debts_es,
    inventory_es,
    plan_es,
    reports_es,
    settings_es,
    sheets_es,
    shell_es,
  ],
};
export type Parts =
  | typeof accounting_en
  | typeof backup_en
  | typeof debts_en
  | typeof inventory_en
  | typeof plan_en
  | typeof reports_en
  | typeof settings_en
  | typeof sheets_en
  | typeof shell_en;
