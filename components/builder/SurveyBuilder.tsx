import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { themedStyles, useTwoPanes } from '@/constants/styles';
import { radius, space } from '@/constants/theme';
import { contentOf, useSurveyForm, type SurveyStart, type SurveyValues } from '@/hooks/admin/useSurveyAdmin';
import type { AppForm } from '@/hooks/forms/useAppForm';
import { goBack } from '@/hooks/navigation';
import { notBegun } from '@/hooks/useSurveyAnswers';
import { useText } from '@/hooks/useText';
import { optionsOf } from '../common/Chips';
import { Column } from '../common/Layout';
import { UnderlinedTabs } from '../common/Tabs';
import { Text } from '../common/Text';
import { FormPage } from '../form/FormPage';
import { SurveySteps } from '../surveys/SurveySteps';
import { SurveyFields } from './SurveyFields';

const views = ['edit', 'preview'] as const;
const PHONE_WIDTH = 390;

/** The customer's own screen, fed from the form. Submitting starts it again. */
function Preview({ form }: { form: AppForm<SurveyValues> }): ReactNode {
  const survey = useWatch({ control: form.control, compute: contentOf });
  const [progress, setProgress] = useState(notBegun);
  return (
    <SurveySteps survey={survey} progress={progress} onProgress={setProgress} onSubmit={() => setProgress(notBegun)} />
  );
}

export function SurveyBuilder({ draftKey, start }: { draftKey: string; start: SurveyStart }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const twoPanes = useTwoPanes();
  const [view, setView] = useState<(typeof views)[number]>('edit');
  const form = useSurveyForm(draftKey, start, ({ id }) => (start.id ? goBack() : router.replace(`/surveys/${id}`)));
  const editor = (
    <FormPage form={form} submit={{ label: t('builder.save') }}>
      <SurveyFields form={form} />
    </FormPage>
  );
  if (!twoPanes) {
    return (
      <>
        <UnderlinedTabs
          label={t('builder.heading')}
          options={optionsOf(views, (each) => t(`builder.view.${each}`))}
          value={view}
          onChange={setView}
        />
        {view === 'edit' ? editor : <Preview form={form} />}
      </>
    );
  }
  return (
    <View style={styles.panes}>
      <Column grow gap="none">
        {editor}
      </Column>
      <Column gap="s" role="region" aria-label={t('builder.view.preview')} style={styles.side}>
        <Text size="small" bold muted center>
          {t('builder.previewHint')}
        </Text>
        <View style={styles.phone}>
          <Preview form={form} />
        </View>
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: {
    width: PHONE_WIDTH,
    maxWidth: '50%',
    padding: space.l,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.neutral.tint,
  },
  phone: {
    flex: 1,
    maxHeight: 2 * PHONE_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 2,
    borderColor: tones.neutral.fill,
    backgroundColor: colors.page,
  },
}));
