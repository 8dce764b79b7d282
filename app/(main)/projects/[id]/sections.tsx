import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AppointmentList } from '@/components/appointments/AppointmentList';
import { optionsOf } from '@/components/common/Chips';
import { RouteRecord } from '@/components/common/Gates';
import { Screen } from '@/components/common/Screen';
import { UnderlinedTabs } from '@/components/common/Tabs';
import { DocumentList } from '@/components/documents/DocumentList';
import { IssueList } from '@/components/issues/IssueList';
import { Album } from '@/components/photos/Album';
import { AddButton } from '@/components/projects/AddButton';
import { sections, type ProjectSection } from '@/components/projects/SectionTiles';
import { StageList } from '@/components/stages/StageList';
import { Feed } from '@/components/updates/Feed';
import { useText } from '@/hooks/useText';

const views = {
  update: Feed,
  stage: StageList,
  photo: Album,
  document: DocumentList,
  appointment: AppointmentList,
  issue: IssueList,
};

export default function Sections(): ReactNode {
  const { t } = useText();
  const { tab = 'update' } = useLocalSearchParams<{ tab?: ProjectSection }>();
  const View = views[tab];
  const options = optionsOf(sections, (section) => t(`projects.section.${section}`));
  return (
    <RouteRecord kind="project">
      {({ id, name, plotLabel }) => (
        <Screen title={name} subtitle={plotLabel} action={<AddButton projectId={id} section={tab} />}>
          <UnderlinedTabs
            label={name}
            options={options}
            value={tab}
            onChange={(section) => router.setParams({ tab: section })}
          />
          <View projectId={id} />
        </Screen>
      )}
    </RouteRecord>
  );
}
