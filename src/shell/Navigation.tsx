import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { accountingScreens } from '@/features/accounting/screens';
import { accountsScreens } from '@/features/accounts/screens';
import { comingUpScreens } from '@/features/comingUp/screens';
import { homeScreens } from '@/features/home/screens';
import { inventoryScreens } from '@/features/inventory/screens';
import { ordersScreens } from '@/features/orders/screens';
import { lendingScreens, LENT_ROUTES, loadLentHome } from '@/features/lending/screens';
import { peopleScreens } from '@/features/people/screens';
import { planScreens } from '@/features/plan/screens';
import { programmeScreens } from '@/features/programme/screens';
import { refundsScreens } from '@/features/refunds/screens';
import { reportsScreens } from '@/features/reports/screens';
import { settingsScreens } from '@/features/settings/screens';
import { spreadsheetsScreens } from '@/features/spreadsheets/screens';
import { transactionScreens } from '@/features/transaction/screens';
import { walletsScreens } from '@/features/wallets/screens';
import { useBook } from '@/hooks/book';
import { useLentShift, useUnseenShift } from '@/hooks/lending';
import type { RouteParams } from '@/hooks/navigation';
import type { Book } from '@/store/database/book';
import { InForm } from '@/ui/Screen';
import { TapGuard } from '@/ui/TapGuard';
import { useColours } from '@/ui/theme';
import { lazyScreen } from './lazyScreen';
import { TAB_CODE, Tabs } from './Tabs';
import { whileIdle } from './whileIdle';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREENS = Object.entries({
  ...homeScreens,
  ...transactionScreens,
  ...accountingScreens,
  ...accountsScreens,
  ...peopleScreens,
  ...ordersScreens,
  ...comingUpScreens,
  ...walletsScreens,
  ...refundsScreens,
  ...inventoryScreens,
  ...planScreens,
  ...programmeScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...spreadsheetsScreens,
  ...lendingScreens,
}).map(([name, { load, form }]) => ({ name: name as keyof RouteParams, form, component: lazyScreen(load) }));

const LentHome = lazyScreen(loadLentHome);

/** Makes the browser's Back button go back a screen. The address holds no record, and a reload starts at Home. */
const BROWSER_HISTORY: LinkingOptions<RouteParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: ({ routes }) => (routes.length > 1 ? `/?screen=${routes.length - 1}` : '/'),
};

const asForm = ({ children }: { children: ReactElement }): ReactElement => <InForm>{children}</InForm>;

const codeOf = (wanted: keyof RouteParams) => async (): Promise<unknown> =>
  SCREENS.find(({ name }) => name === wanted)?.component.preload();

/** Gets ready what is done every day, the likeliest first: a sale, and all that saves it. */
function preload(book: Book): () => void {
  return whileIdle([
    // Home's figures go first, however slow the phone.
    () => book.read(async () => undefined),
    codeOf('TransactionForm'),
    async () => book.read((await import('@/features/transaction/prepareForm')).prepareForm),
    () => import('@/books/records/tables'),
    () => import('@/store/database/perform'),
    () => import('@/store/ledger/derive'),
    () => import('@/store/commands/undo'),
    ...TAB_CODE,
    ...(['Debts', 'Account', 'Item', 'Money', 'CloseDay', 'Reports'] as const).map(codeOf),
  ]);
}

export function Navigation(): ReactElement {
  const colours = useColours();
  const lent = useLentShift() !== undefined;
  const shiftId = useUnseenShift();
  const book = useBook();
  useEffect(() => preload(book), [book]);
  return (
    <NavigationContainer
      initialState={
        shiftId === undefined
          ? undefined
          : { routes: [{ name: 'Tabs' }, { name: 'Shift', params: { shiftId } }] }
      }
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colours.ground, card: colours.surface },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={lent ? LentHome : Tabs} />
        {SCREENS.filter(({ name }) => !lent || LENT_ROUTES.includes(name)).map(
          ({ name, form, component }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={form ? asForm : undefined}
              // A form rises like a modal screen but is not one, which would stand above the lock.
              options={{
                animation: form ? 'slide_from_bottom' : 'default',
                gestureEnabled: !form,
              }}
            />
          ),
        )}
      </Stack.Navigator>
      <TapGuard />
    </NavigationContainer>
  );
}
