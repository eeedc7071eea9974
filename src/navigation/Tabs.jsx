import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Backpack from 'lucide-react-native/icons/backpack';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Inbox from 'lucide-react-native/icons/inbox';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInboxBadgeCount } from '../hooks/queries/notifications/useInboxBadgeCount';
import { formatBadgeCount } from '../lib/notifications/inbox';
import AccountScreen from '../screens/account/AccountScreen';
import InboxScreen from '../screens/account/InboxScreen';
import ExploreScreen from '../screens/client/ExploreScreen';
import MyTripsScreen from '../screens/client/MyTripsScreen';
import CalendarScreen from '../screens/guide/schedule/CalendarScreen';
import PackagesScreen from '../screens/guide/catalog/PackagesScreen';
import ProfileScreen from '../screens/guide/catalog/ProfileScreen';
import SalesScreen from '../screens/guide/payments/SalesScreen';
import { styles, TAB_BAR_HEIGHT } from '../styles/navigation/Tabs.styles';
import { colors, sizes } from '../styles/theme';
import { renderSignInGuard } from './SignInGuard';

const CLIENT_TABS = [
  { name: 'Explore', component: ExploreScreen, Icon: Compass },
  { name: 'MyTrips', component: MyTripsScreen, Icon: Ticket, isSignInRequired: true },
  { name: 'Inbox', component: InboxScreen, Icon: Inbox, isSignInRequired: true },
  { name: 'Account', component: AccountScreen, Icon: CircleUserRound },
];

const GUIDE_TABS = [
  { name: 'Calendar', component: CalendarScreen, Icon: CalendarDays, isSignInRequired: true },
  { name: 'Inbox', component: InboxScreen, Icon: Inbox, isSignInRequired: true },
  { name: 'Packages', component: PackagesScreen, Icon: Backpack, isSignInRequired: true },
  { name: 'Sales', component: SalesScreen, Icon: ChartLine, isSignInRequired: true },
  { name: 'Profile', component: ProfileScreen, Icon: CircleUserRound, isSignInRequired: true },
];

const Tab = createBottomTabNavigator();

function Tabs({ tabs }) {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const inboxCount = useInboxBadgeCount();

  function getTabOptions({ name, Icon }) {
    const title = t(`tabs.${name}`);
    const count = name === 'Inbox' ? inboxCount : 0;
    return {
      title,
      tabBarAccessibilityLabel: count > 0 ? t('tabs.withCount', { title, count }) : title,
      tabBarBadge: count > 0 ? formatBadgeCount(count) : undefined,
      tabBarIcon: ({ color }) => <Icon color={color} size={sizes.iconLarge} />,
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.placeholder,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getTabOptions(tab)}
          layout={tab.isSignInRequired ? renderSignInGuard : undefined}
        />
      ))}
    </Tab.Navigator>
  );
}

export function ClientTabs() {
  return <Tabs tabs={CLIENT_TABS} />;
}

export function GuideTabs() {
  return <Tabs tabs={GUIDE_TABS} />;
}
