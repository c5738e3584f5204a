import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandDisc } from '../components/ui/brand-disc';
import { Icon } from '../components/ui/icon';
import { Tappable } from '../components/ui/tappable';
import { useFormat } from '../hooks/use-format';
import { usePendingCount } from '../hooks/use-pending-count';
import { useSettings } from '../stores/settings.store';
import { usePalette } from '../styles/theme';
import { HomeScreen } from './home/home-screen';
import { SavedScreen } from './places/saved-screen';
import { RequestsScreen } from './requests/requests-screen';
import { SchedulesScreen } from './schedules/schedules-screen';
import { SettingsScreen } from './settings/settings-screen';
import { MyTripsScreen } from './trips/my-trips-screen';

const ICONS = {
  Home: 'home',
  MyTrips: 'car',
  Saved: 'bookmark',
  Requests: 'people',
  Schedules: 'repeat',
  Settings: 'settings',
} as const;

type TabRoutes = Record<keyof typeof ICONS | 'MainAction', undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

/** The badge has room for two characters. */
const MAX_BADGE = 9;
const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

/** The disc in the middle: search for a passenger, Offer Ride for a driver. */
function MainActionButton({ isDriver }: { isDriver: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      role="tab"
      aria-label={t(isDriver ? 'trips.offerRide' : 'trips.findRide')}
      onPress={() =>
        navigation.navigate(isDriver ? 'OfferRide' : 'RouteSearch')
      }
      style={styles.mainAction}
    >
      <BrandDisc size={45} icon={isDriver ? 'add' : 'search'} />
    </Tappable>
  );
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const isDriver = useSettings((settings) => settings.role === 'driver');
  const pending = usePendingCount();

  const tab = (name: keyof typeof ICONS): BottomTabNavigationOptions => ({
    title: t(`common.tabs.${name}`),
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
        size={24}
        colour={focused ? 'tabActive' : 'textMuted'}
      />
    ),
  });

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colours.tabActive,
        tabBarInactiveTintColor: colours.textMuted,
        tabBarLabelPosition: 'below-icon',
        // Five words can't grow side by side. iOS enlarges one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: {
          backgroundColor: colours.danger,
          color: colours.onAccent,
          // Clear of the icon, which is red too while its tab is open.
          end: -10,
          boxShadow: `0 0 0 1.5px ${colours.surface}`,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab('Home')} />
      <Tab.Screen
        name="MyTrips"
        component={MyTripsScreen}
        options={tab('MyTrips')}
      />
      <Tab.Screen
        name="MainAction"
        options={{
          tabBarButton: () => <MainActionButton isDriver={isDriver} />,
        }}
      >
        {() => null}
      </Tab.Screen>
      {isDriver ? (
        <>
          <Tab.Screen
            name="Requests"
            component={RequestsScreen}
            options={{
              ...tab('Requests'),
              tabBarBadge:
                pending > MAX_BADGE
                  ? `${format.number(MAX_BADGE)}+`
                  : pending
                    ? format.number(pending)
                    : undefined,
            }}
          />
          <Tab.Screen
            name="Schedules"
            component={SchedulesScreen}
            options={tab('Schedules')}
          />
        </>
      ) : (
        <>
          <Tab.Screen
            name="Saved"
            component={SavedScreen}
            options={tab('Saved')}
          />
          <Tab.Screen
            name="Settings"
            component={SettingsScreen}
            options={tab('Settings')}
          />
        </>
      )}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 12, lineHeight: 18 },
});
