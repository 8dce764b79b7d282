import type { ReactNode } from 'react';
import type { IconName } from '@/constants/looks';
import { themedStyles } from '@/constants/styles';
import { radius, size, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

interface Props {
  label: string;
  shown: string | null | undefined;
  icon?: IconName;
  error?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, shown, icon = 'chevron-down', error, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText().t('common.choose');
  return (
    <Tap aria-label={`${label}: ${shown ?? text}`} onPress={onPress} style={[styles.button, error && styles.wrong]}>
      <Text grow muted={!shown}>
        {shown ?? text}
      </Text>
      <Icon icon={icon} />
    </Tap>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  wrong: { borderColor: tones.danger.text, boxShadow: `inset 0 0 0 1px ${tones.danger.text}` },
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderColor: colors.outline,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
}));
