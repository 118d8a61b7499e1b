import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { enableScreens } from 'react-native-screens';
import TouchRoot from '@/components/atoms/Touchable/TouchRoot';
import OverlayHost from '@/components/molecules/Overlay/OverlayHost';
import { useScope } from '@/session/store';
import { colors } from '@/theme';
import GuestNavigator, { guestLinks } from './guest/Navigator';
import { linkingProps } from './links';
import WithMemberScreens from './WithMemberScreens';

// On by itself on a phone. Without it a browser keeps painting, and tabbing into, the tabs beneath the open one.
enableScreens();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page },
};
const DOCUMENT_TITLE = { formatter: () => 'Store Staff' };

const Container = ({ memberScreens, isSignedIn, hasStore }) => {
  const { default: MemberNavigator, memberLinks, openTabFromAbove, storelessLinks } = memberScreens ?? {};
  const navigation = useNavigationContainerRef();
  const signedInLinks = hasStore ? memberLinks : storelessLinks;
  const [linking] = useState(() => linkingProps(isSignedIn ? signedInLinks : guestLinks, { isSignedIn }));
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onUnhandledAction={(action) => isSignedIn && openTabFromAbove(navigation, action)}
      {...linking}
    >
      {isSignedIn ? <MemberNavigator /> : <GuestNavigator />}
    </NavigationContainer>
  );
};

// The key drops every screen with its half-filled form, so nothing passes to the next user or store.
const Navigator = () => {
  const { userId, storeId } = useScope();
  const isSignedIn = userId !== null;
  return (
    <TouchRoot>
      <OverlayHost>
        <WithMemberScreens areNeeded={isSignedIn}>
          {(memberScreens) => (
            <Container
              key={`${userId}|${storeId}`}
              memberScreens={memberScreens}
              isSignedIn={isSignedIn}
              hasStore={storeId !== null}
            />
          )}
        </WithMemberScreens>
      </OverlayHost>
    </TouchRoot>
  );
};

export default Navigator;
