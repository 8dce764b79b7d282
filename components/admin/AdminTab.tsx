import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTwoPanes } from '@/constants/styles';
import { size } from '@/constants/theme';
import { FrameContext } from '@/contexts/FrameContext';
import { useText } from '@/hooks/useText';
import { optionsOf } from '../common/Chips';
import { Screen } from '../common/Screen';
import { EmptyState } from '../common/States';
import { UnderlinedTabs } from '../common/Tabs';
import { AdminPane } from './AdminPane';
import { PeopleDirectory, ProjectDirectory, SurveyDirectory } from './Directories';
import type { Pane } from './panes';

const tabs = ['projects', 'people', 'surveys'] as const;
const directories = { projects: ProjectDirectory, people: PeopleDirectory, surveys: SurveyDirectory };

interface Place {
  shown?: Pane;
  query?: string;
}

/** A list, and what is chosen in it: side by side on a tablet, and one after the other on a phone. */
export function AdminTab(): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const twoPanes = useTwoPanes();
  const [tab, setTab] = useState<(typeof tabs)[number]>('projects');
  // Each tab keeps its own search and pane.
  const [places, setPlaces] = useState<Partial<Record<typeof tab, Place>>>({});
  const { shown, query = '' } = places[tab] ?? {};
  const go = (place: Place): void => setPlaces((all) => ({ ...all, [tab]: { ...all[tab], ...place } }));
  const setShown = (pane?: Pane): void => go({ shown: pane });
  const Directory = directories[tab];
  const list = (
    <Screen title={t('common.tab.admin')}>
      <UnderlinedTabs
        label={t('common.tab.admin')}
        options={optionsOf(tabs, (each) => t(`admin.tab.${each}`))}
        value={tab}
        onChange={setTab}
      />
      <Directory
        query={query}
        setQuery={(typed) => go({ query: typed })}
        shown={twoPanes ? shown : undefined}
        show={twoPanes ? setShown : (pane) => router.push({ pathname: '/manage', params: { ...pane } })}
      />
    </Screen>
  );
  if (!twoPanes) return list;
  return (
    <View style={styles.panes}>
      <View style={styles.list}>{list}</View>
      <View style={styles.detail}>
        <FrameContext value="pane">
          {shown ? (
            <AdminPane {...shown} show={setShown} />
          ) : (
            <EmptyState icon="albums-outline" title={t('admin.nothingChosen')} hint={t('admin.nothingChosenHint')} />
          )}
        </FrameContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: size.listPane, maxWidth: '40%', borderRightWidth: 1, borderColor: colors.border },
  detail: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
