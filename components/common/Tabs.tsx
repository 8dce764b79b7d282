import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '@/constants/styles';
import { space } from '@/constants/theme';
import type { ChoiceProps } from './Chips';
import { Tap } from './Tap';
import { Text } from './Text';

const LEAD_IN = 110;

/** Underlined tabs that scroll to keep the chosen one in view. */
export function UnderlinedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Value, number>>>({});
  const start = starts[value] ?? 0;
  useEffect(() => void strip.current?.scrollTo({ x: Math.max(0, start - LEAD_IN), animated: false }), [start]);
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [option.value]: layout.x }))}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Text size="small" bold tone={chosen ? 'primary' : 'neutral'}>
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.s },
  tab: { justifyContent: 'center', paddingHorizontal: space.m, borderBottomWidth: 3, borderColor: 'transparent' },
  chosen: { borderColor: tones.primary.fill },
}));
