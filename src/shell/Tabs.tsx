import BookOpen from '@icons/book-open';
import House from '@icons/house';
import Package from '@icons/package';
import Settings from '@icons/settings';
import Target from '@icons/target';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import HomeScreen from '@/features/home/HomeScreen';
import { useProfile } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { Icon } from '@/ui/pictures/Icon';
import { TabContext } from '@/ui/Screen';
import { Fitted } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { lazyScreen } from './lazyScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', id: 'home', icon: House, component: HomeScreen },
  {
    name: 'Accounting',
    id: 'accounting',
    icon: BookOpen,
    component: lazyScreen(() => import('@/features/accounting/AccountingScreen')),
  },
  {
    name: 'Inventory',
    id: 'inventory',
    icon: Package,
    component: lazyScreen(() => import('@/features/inventory/InventoryScreen')),
  },
  {
    name: 'Plan',
    id: 'plan',
    icon: Target,
    component: lazyScreen(() => import('@/features/plan/PlanScreen')),
  },
  {
    name: 'Settings',
    id: 'settings',
    icon: Settings,
    component: lazyScreen(() => import('@/features/settings/SettingsScreen')),
  },
] as const;

/** Each loads one tab's code. */
export const TAB_CODE = TABS.flatMap(({ component }) => ('preload' in component ? component.preload : []));

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  chosen: boolean;
}

/** A part of its own, so that a change of tab draws two of them and not five. */
function TabButton({ tab: { name, id, icon }, chosen, navigation }: TabButtonProps): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const colour = chosen ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      onPress={() => navigation.navigate(name)}
      testID={`tab-${id}`}
      style={styles.tab}
    >
      <View style={[styles.plate, chosen && styles.chosen]}>
        <Icon shape={icon} colour={colour} />
      </View>
      <Fitted type="small" colour={colour} align="center" characters={8.6}>
        {t(`tabs.${id}`)}
      </Fitted>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.filter(({ name }) => state.routeNames.includes(name)).map((tab) => (
          <TabButton
            key={tab.id}
            tab={tab}
            chosen={state.routes[state.index]?.name === tab.name}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

function TabFrame({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const chosen = useNavigationState((state) => state.routes[state.index]?.name === name);

  return (
    <TabContext value={{ chosen }}>
      {/* In a browser, the tabs behind would otherwise take the keyboard's focus. */}
      <View style={{ flex: 1, display: chosen ? 'flex' : 'none' }}>{children}</View>
    </TabContext>
  );
}

export function Tabs(): ReactElement {
  const { modules } = useProfile();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabFrame name={route.name}>{children}</TabFrame>}
    >
      {TABS.filter(({ id }) => id === 'home' || id === 'settings' || modules[id]).map(
        ({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ),
      )}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.surface, borderTopWidth: 1, borderTopColor: colours.line },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 6 },
  plate: { paddingHorizontal: space.l, paddingVertical: 3, borderRadius: radius.s },
  chosen: { backgroundColor: colours.accentSoft },
}));
