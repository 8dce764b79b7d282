import type { ReactNode } from 'react';
import type { Look } from '@/constants/looks';
import { useTheme } from '@/constants/styles';
import { space } from '@/constants/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface Props extends Look {
  title: string;
  detail: string;
  onPress: () => void;
}

/** Something that waits on this user. */
export function LeadCard({ icon, tone, title, detail, onPress }: Props): ReactNode {
  const { fill, tint } = useTheme().tones[tone];
  return (
    <Card onPress={onPress} style={{ backgroundColor: tint, borderColor: fill, paddingVertical: space.m }}>
      <Row gap="m">
        <Icon icon={icon} tone={tone} size={26} />
        <Column grow gap="none">
          <Text bold tone={tone}>
            {title}
          </Text>
          <Text size="small" numberOfLines={2}>
            {detail}
          </Text>
        </Column>
        <Icon icon="chevron-forward" tone={tone} />
      </Row>
    </Card>
  );
}
