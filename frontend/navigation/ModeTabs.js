import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bell } from '../components/shell/Bell';
import { Header } from '../components/shell/Header';
import { ModeSwitcher } from '../components/shell/ModeSwitcher';
import { Icon, Touchable } from '../components/ui';
import { useMode } from '../context/mode';
import { InTabContext } from '../context/tabs';
import { useWaiting } from '../hooks/staff/waiting';
import { colors, column, space } from '../theme';
import { HiddenUnlessFocused } from './HiddenUnlessFocused';
import { ScreenHost } from './ScreenHost';
import { screensNamed } from './screens';

const BAR_HEIGHT = 60;
// With more than this, a small phone would cut their labels short.
const ROOM_FOR_TABS = 5;

const MOST_IN_A_BADGE = 99;

const badgeOf = (count) => (count > MOST_IN_A_BADGE ? `${MOST_IN_A_BADGE}+` : count || undefined);

const Tabs = createBottomTabNavigator();

const TabHeader = ({ options }) => (
  <HiddenUnlessFocused>
    <Header title={options.title}>
      <ModeSwitcher />
      <Bell />
    </Header>
  </HiddenUnlessFocused>
);

const TabScreen = ({ children }) => (
  <InTabContext value>
    <HiddenUnlessFocused fill>
      <ScreenHost>{children}</ScreenHost>
    </HiddenUnlessFocused>
  </InTabContext>
);

// A browser would follow `href` by loading the whole app again.
const tabButton = (props) => <Touchable {...props} href={undefined} />;

export function ModeTabs() {
  const { tabs } = useMode();
  const { reviews, reports, deletions } = useWaiting();
  const counts = { Queue: reviews, Reports: reports, Deletions: deletions };
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
      screenOptions={{
        header: TabHeader,
        tabBarButton: tabButton,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.muted,
        tabBarBadgeStyle: styles.badge,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [styles.label, tabs.length > ROOM_FOR_TABS && styles.tight],
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      {screensNamed(tabs).map(({ name, component, title, icon, tabLabel = title }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarLabel: tabLabel,
            tabBarBadge: badgeOf(counts[name]),
            tabBarAccessibilityLabel: counts[name]
              ? `${tabLabel}, ${counts[name]} waiting`
              : tabLabel,
            tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    paddingTop: space.xs,
    borderTopWidth: 0,
    elevation: 0,
    backgroundColor: colors.canvas,
  },
  label: {
    fontFamily: 'System',
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    marginHorizontal: -5,
    maxWidth: '125%',
  },
  badge: { end: -10, fontSize: 11, fontWeight: '700', backgroundColor: colors.danger },
  tight: { fontSize: 10, letterSpacing: -0.4 },
});
