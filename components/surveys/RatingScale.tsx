import type { ReactNode } from 'react';
import { themedStyles } from '@/constants/styles';
import { radius } from '@/constants/theme';
import { RATINGS } from '@/domain/surveyRules';
import { useText } from '@/hooks/useText';
import { Column, Row } from '../common/Layout';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

export function RatingScale({
  label,
  value,
  onChange,
}: {
  label: string;
  value: unknown;
  onChange: (rating: number) => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Column gap="s">
      <Row role="radiogroup" aria-label={label}>
        {RATINGS.map((rating) => {
          const checked = rating === value;
          return (
            <Tap
              key={rating}
              role="radio"
              aria-checked={checked}
              aria-label={`${rating}, ${t(`surveys.rating.${rating}`)}`}
              onPress={() => onChange(rating)}
              style={[styles.rating, checked && styles.checked]}
            >
              <Text size="title" bold style={checked && styles.checkedText}>
                {rating}
              </Text>
            </Tap>
          );
        })}
      </Row>
      <Row top aria-hidden style={styles.ends}>
        <Text size="small" muted>
          {t('surveys.rating.1')}
        </Text>
        <Text size="small" muted>
          {t('surveys.rating.5')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  rating: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.l,
    backgroundColor: tones.primary.tint,
  },
  checked: { backgroundColor: tones.primary.fill },
  checkedText: { color: colors.onFill },
  ends: { justifyContent: 'space-between' },
}));
