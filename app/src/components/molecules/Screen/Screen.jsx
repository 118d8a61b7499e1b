import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScaleLimit } from '@/components/atoms/Text/Text';
import Header from '@/components/molecules/Header/Header';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { maxScale } from '@/theme';
import { clearOfBottom, clearOfSides, styles } from './styles';

// In a browser, the keyboard can scroll a page that has no control only by focusing the page itself.
const SCROLL_TAB_INDEX = Platform.select({ web: 0 });

/** Going back is offered on any screen that a stack has pushed over another. */
const useStackBack = () => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0].key !== route.key;
  return isPushed ? () => navigation.goBack() : null;
};

const Screen = ({
  title,
  subtitle,
  onSubtitlePress,
  subtitleLabel,
  onBack,
  right,
  top,
  footer,
  scroll = true,
  scrollRef,
  scrollProps,
  onRefresh,
  narrow,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const stackBack = useStackBack();
  const pull = usePullToRefresh(onRefresh);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const column = [styles.column, narrow && styles.narrow];

  return (
    // Android draws edge to edge and no longer resizes the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <Header
        title={title}
        subtitle={subtitle}
        onSubtitlePress={onSubtitlePress}
        subtitleLabel={subtitleLabel}
        onBack={onBack === undefined ? stackBack : onBack}
        right={right}
      />
      <View style={[styles.fill, clearOfSides(insets), !footer && clearOfBottom(bottomInset)]}>
        {top ? <View style={[column, styles.top]}>{top}</View> : null}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={SCROLL_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
            refreshControl={onRefresh ? <RefreshControl {...pull} /> : undefined}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View style={[styles.footerBar, clearOfSides(insets), clearOfBottom(bottomInset)]}>
          <View style={[column, styles.footer]}>
            <ScaleLimit value={maxScale.bar}>{footer}</ScaleLimit>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

export default Screen;
