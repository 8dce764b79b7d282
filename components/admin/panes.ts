/** What the Admin tab can show beside its list. */
export interface Pane {
  kind: 'newPerson' | 'person' | 'newProject' | 'project' | 'survey' | 'template' | 'followUps';
  id?: string;
}

export interface PaneProps {
  id: string;
  /** Shows another pane in this one's place or, given none, closes it. */
  show: (pane?: Pane) => void;
}

export interface DirectoryProps {
  shown?: Pane;
  show: (pane: Pane) => void;
}

export interface Searching {
  query: string;
  setQuery: (query: string) => void;
}
