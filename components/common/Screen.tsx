import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { capped, themedStyles } from '@/constants/styles';
import { space } from '@/constants/theme';
import { FrameContext } from '@/contexts/FrameContext';
import { useRefresh } from '@/hooks/useSync';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';
import { SyncBanner } from './SyncBanner';

/** The frame of every signed-in screen. It keeps its children above the keyboard and the home bar. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const frame = use(FrameContext);
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <Header {...header} />
      {frame !== 'pane' && <SyncBanner />}
      <View style={[styles.body, frame === 'pushed' && { marginBottom: bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body. */
export function Page({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  const styles = useStyles();
  const refresh = useRefresh();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refresh} />}
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

/** A screen's main actions, which stay in reach below its body. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Column gap="s" style={styles.actions}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  body: { flex: 1, backgroundColor: colors.page },
  page: { ...capped, flexGrow: 1, gap: space.m, padding: space.l, paddingBottom: space.xl },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  actions: { ...capped, paddingHorizontal: space.l, paddingVertical: space.m },
}));
