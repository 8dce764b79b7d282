import { Image } from 'expo-image';
import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/constants/styles';
import { size, space } from '@/constants/theme';
import { FrameContext } from '@/contexts/FrameContext';
import { goBack } from '@/hooks/navigation';
import { useText } from '@/hooks/useText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Logo({ side = size.touch }: { side?: number }): ReactNode {
  return (
    <Image
      accessibilityLabel="Saoek"
      source={require('@/assets/images/logo.png')}
      style={{ width: side, height: side, borderRadius: side * 0.28 }}
    />
  );
}

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  action?: ReactNode;
}

export function Header({ title, subtitle, action }: HeaderProps): ReactNode {
  const styles = useStyles();
  const frame = use(FrameContext);
  const { top } = useSafeAreaInsets();
  const { t } = useText();
  return (
    <Row gap="m" style={[styles.header, { paddingTop: top + space.s, minHeight: top + size.header }]}>
      {frame === 'pushed' && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
      {frame === 'tab' && <Logo />}
      <Column grow gap="none">
        <Text role="heading" size="heading" bold numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" muted numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: space.l,
    paddingBottom: space.s,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
