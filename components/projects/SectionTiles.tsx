import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { kindIcons } from '@/constants/looks';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

export const sections = ['update', 'stage', 'photo', 'document', 'appointment', 'issue'] as const;
export type ProjectSection = (typeof sections)[number];

/** The window width that three labels need at the usual text size. */
const THREE_LABELS = 340;

export function SectionTiles({ projectId }: { projectId: string }): ReactNode {
  const { t } = useText();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale < THREE_LABELS ? '50%' : '33%';
  return (
    <Card style={styles.grid}>
      {sections.map((section) => (
        <Tap
          key={section}
          style={[styles.tile, { minWidth }]}
          onPress={() => router.push(`/projects/${projectId}/sections?tab=${section}`)}
        >
          <IconTile icon={kindIcons[section]} size={44} />
          <Text size="small" center>
            {t(`projects.section.${section}`)}
          </Text>
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.s },
  tile: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.s },
});
