import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { capped, themedStyles } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { useUnread } from '@/hooks/useNotices';
import { useText } from '@/hooks/useText';
import { dotted } from '@/utils/lists';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

const icons = {
  index: 'home',
  waiting: 'hourglass',
  inbox: 'notifications',
  admin: 'settings',
  profile: 'person',
} as const;
const MOST_COUNTED = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const unread = useUnread();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof icons;
          const chosen = index === state.index;
          const tone = chosen ? 'primary' : 'neutral';
          const count = name === 'inbox' ? unread : 0;
          const label = t(`common.tab.${name}`);
          return (
            <Tap
              key={route.key}
              role="tab"
              aria-selected={chosen}
              aria-label={dotted(label, count > 0 && t('inbox.unread', { count }))}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.pill, chosen && styles.chosen]}>
                <Icon icon={chosen ? icons[name] : `${icons[name]}-outline`} tone={tone} size={22} />
                {count > 0 && (
                  <Badge size={18} style={styles.badge}>
                    {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
                  </Badge>
                )}
              </View>
              <Text size="caption" bold={chosen} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: {
    paddingTop: space.s,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.card,
  },
  tabs: { ...capped, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center' },
  pill: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.m },
  chosen: { backgroundColor: tones.primary.tint },
  badge: {
    position: 'absolute',
    top: -2,
    left: 28,
    fontSize: 11,
    color: colors.onFill,
    backgroundColor: tones.danger.fill,
  },
}));
