import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTwoPanes } from '@/constants/styles';
import { space } from '@/constants/theme';
import { photoCategory, type PhotoCategory } from '@/domain/photos';
import { useCounts, useRecords } from '@/hooks/useRecords';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Page } from '../common/Screen';
import { EmptyState } from '../common/States';
import { Text } from '../common/Text';
import { PhotoPicture } from './Picture';

function Cover({
  projectId,
  category,
  count,
}: {
  projectId: string;
  category: PhotoCategory;
  count: number;
}): ReactNode {
  const { t } = useText();
  const latest = useRecords('photo', { projectId, category, limit: 1 })?.at(0);
  return (
    <Card style={styles.card} onPress={() => router.push(`/projects/${projectId}/album?category=${category}`)}>
      <View style={styles.cover}>
        {latest && <PhotoPicture id={latest.id} label={t('photos.latest')} style={styles.cover} />}
      </View>
      <Column gap="none" style={styles.caption}>
        <Text bold>{t(`photos.category.${category}`)}</Text>
        <Text size="caption" muted>
          {t('photos.count', { count })}
        </Text>
      </Column>
    </Card>
  );
}

export function Album({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const counts = useCounts('photo', { projectId });
  const width = useTwoPanes() ? '33.33%' : '50%';
  const categories = photoCategory.options.filter((category) => counts?.[category]);
  return (
    <Page>
      {counts && !categories.length && (
        <EmptyState icon="images-outline" title={t('photos.empty')} hint={t('photos.emptyHint')} />
      )}
      <View style={styles.grid}>
        {categories.map((category) => (
          <View key={category} style={[styles.cell, { width }]}>
            <Cover projectId={projectId} category={category} count={counts?.[category] ?? 0} />
          </View>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.m / 2 },
  cell: { padding: space.m / 2 },
  card: { flexGrow: 1, padding: space.s, gap: space.s },
  cover: { aspectRatio: 4 / 3 },
  caption: { paddingHorizontal: space.xs },
});
