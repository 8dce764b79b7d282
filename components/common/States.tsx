import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Look } from '@/constants/looks';
import { capped, themedStyles } from '@/constants/styles';
import { radius, size, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface EmptyProps extends Pick<Look, 'icon'>, Partial<Pick<Look, 'tone'>> {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={80} />
      <Column gap="xs">
        <Text size="heading" bold center>
          {title}
        </Text>
        {hint ? (
          <Text size="small" muted center>
            {hint}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

export function NoMatches(): ReactNode {
  const { t } = useText();
  return (
    <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  );
}

export function FailedState({ failure, retry }: { failure: string; retry?: () => void }): ReactNode {
  const { t } = useText();
  return (
    <EmptyState icon="cloud-offline-outline" tone="waiting" title={t('common.notLoaded')} hint={failure}>
      {retry && <Button kind="soft" icon="refresh" label={t('common.retry')} onPress={retry} />}
    </EmptyState>
  );
}

/** Shapes like the cards to come. They fade in, so a read that ends at once shows no flash. */
export function Skeleton({ padded }: { padded?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return (
    <MotiView
      role="progressbar"
      aria-label={t('common.loading')}
      from={{ opacity: 0 }}
      animate={{ opacity: 1 }}
      transition={{ type: 'timing', duration: 400, delay: 150 }}
      style={[styles.skeleton, padded && styles.padded]}
    >
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Row gap="m">
            <View style={[styles.bone, styles.tile]} />
            <View style={[styles.bone, styles.short]} />
          </Row>
          <View style={styles.bone} />
        </Card>
      ))}
    </MotiView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  empty: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: size.form,
    paddingHorizontal: space.l,
    paddingVertical: 40,
  },
  skeleton: { ...capped, gap: space.m },
  padded: { padding: space.l },
  bone: { height: space.l, borderRadius: radius.s, backgroundColor: colors.border },
  tile: { width: size.touch, height: size.touch },
  short: { width: '50%' },
}));
