import { BottomTabBarHeightContext, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import TabBar from '@/components/molecules/TabBar/TabBar';
import AttemptWatcher from '@/features/payout/AttemptWatcher';
import { followingLanguage, memoPerLanguage, useLanguage } from '@/hooks/language';
import { useIsManager, useSessionStore, useStore } from '@/session/store';
import { lazyScreen } from '../lazyScreen';
import AccessDenied from './AccessDenied';
import NoStore from './NoStore';
import { returningTo, routes } from './routes';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NoStoreScreen = followingLanguage(NoStore);
const NO_HEADER = { headerShown: false };

const tabs = routes.filter((route) => route.tab);
const pushed = routes.filter((route) => !route.tab);
const storeless = routes.filter((route) => route.withoutStore);

const pathsOf = (rows) => Object.fromEntries(rows.map(({ name, path }) => [name, path]));

// The initial route lies beneath whatever a link opens, so that Back works from a cold start.
export const memberLinks = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(pushed) },
};
export const storelessLinks = {
  initialRouteName: 'NoStore',
  screens: { NoStore: '', ...pathsOf(storeless) },
};

const openTab = (navigation, screen, options) =>
  navigation.navigate('Tabs', { screen, ...options }, { pop: true });

/** Lets a pushed screen name a tab like any other screen: `navigation.navigate('Cashout', params)`. */
export const openTabFromAbove = (navigation, { payload }) => {
  if (tabs.some((tab) => tab.name === payload?.name)) {
    openTab(navigation, payload.name, { params: payload.params, merge: payload.merge });
  }
};

const Frame = ({ row, navigation, children }) => {
  useLanguage();
  const isManager = useIsManager();
  if (row.managerOnly && !isManager) return <AccessDenied />;
  if (!row.underTab) return children;
  return (
    <>
      <BottomTabBarHeightContext value={0}>{children}</BottomTabBarHeightContext>
      <TabBar
        tabs={tabs}
        activeName={row.underTab}
        onSelect={(name) => openTab(navigation, name, returningTo(name))}
      />
    </>
  );
};

const screensOf = ({ Screen }, rows) =>
  rows.map((row) => (
    <Screen
      key={row.name}
      name={row.name}
      getComponent={lazyScreen(row.load)}
      layout={({ navigation, children }) => (
        <Frame row={row} navigation={navigation}>
          {children}
        </Frame>
      )}
    />
  ));

const tabScreens = screensOf(Tab, tabs);
const pushedScreens = screensOf(Stack, pushed);
const storelessScreens = screensOf(Stack, storeless);

const OwnTabBar = memoPerLanguage(({ activeName, navigation }) => (
  <TabBar
    tabs={tabs}
    activeName={activeName}
    onSelect={(name) => navigation.navigate(name, undefined, returningTo(name))}
  />
));

const renderTabBar = ({ state, navigation }) => (
  <OwnTabBar activeName={state.routes[state.index].name} navigation={navigation} />
);

const Tabs = () => {
  useLanguage();
  const navigation = useNavigation();
  const accessDenied = useSessionStore((state) => state.accessDenied);

  // The refused screen goes too, or Back would return to it and be refused again.
  useEffect(() => {
    if (!accessDenied) return;
    useSessionStore.getState().setAccessDenied(false);
    const state = navigation.getState();
    navigation.reset({ ...state, index: 1, routes: [state.routes[0], { name: 'AccessDenied' }] });
  }, [accessDenied, navigation]);

  return (
    <>
      <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
        {tabScreens}
      </Tab.Navigator>
      <AttemptWatcher />
    </>
  );
};

const MemberNavigator = () =>
  useStore() ? (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {pushedScreens}
    </Stack.Navigator>
  ) : (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="NoStore" component={NoStoreScreen} />
      {storelessScreens}
    </Stack.Navigator>
  );

export default MemberNavigator;
