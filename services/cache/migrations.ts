/** The device database's format. A released step never changes: add another. `user_version` counts those applied. */
export const migrations: string[] = [
  `
  -- What screens read. A preview row shows a queued write, and hides the synced row that it changes.
  create table records (
    kind text not null,
    id text not null,
    preview integer not null,
    hidden integer not null default 0,
    project_id text,
    parent_id text,
    category text,
    sort integer not null,
    body text not null,
    primary key (kind, id, preview)
  );
  create index records_by_project on records (kind, project_id, hidden, sort, id);
  create index records_by_parent on records (kind, parent_id, hidden, sort, id) where parent_id is not null;
  create index records_by_category on records (kind, project_id, hidden, category, sort, id) where category is not null;
  create index records_previewed on records (preview) where preview = 1;
  create index records_hidden on records (hidden) where hidden = 1;

  create table outbox (
    position integer primary key autoincrement,
    id text not null unique,
    command text not null,
    state text not null default 'queued',
    uploaded integer not null default 0,
    refusal text,
    queued_at text not null
  );

  -- Small values by key: the user, the sync cursor, drafts and settings.
  create table kept (key text primary key, value text not null);
  `,
];
