import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { useScope } from '../state/session';
import { colors } from '../theme';
import GuestNavigator, { guestLinks } from './guest/Navigator';
import { linkingProps } from './links';
import MemberNavigator, { memberLinks, openTabFromAbove, storelessLinks } from './member/Navigator';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page },
};
const DOCUMENT_TITLE = { formatter: () => 'Store Staff' };

const Container = ({ isSignedIn, hasStore }) => {
  const navigation = useNavigationContainerRef();
  const signedInLinks = hasStore ? memberLinks : storelessLinks;
  const [linking] = useState(() => linkingProps(isSignedIn ? signedInLinks : guestLinks, { isSignedIn }));
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onUnhandledAction={(action) => openTabFromAbove(navigation, action)}
      {...linking}
    >
      {isSignedIn ? <MemberNavigator /> : <GuestNavigator />}
    </NavigationContainer>
  );
};

// The key drops every screen with its half-filled form, so nothing passes to the next user or store.
const Navigator = () => {
  const { userId, storeId } = useScope();
  return <Container key={`${userId}|${storeId}`} isSignedIn={userId !== null} hasStore={storeId !== null} />;
};

export default Navigator;
