-- A constraint that bad input can break is named after the problem that the API reports for it.

create table updates (
  id uuid primary key,
  project_id uuid not null references projects,
  revision integer not null,
  stage_id uuid,
  author_id uuid not null references users,
  author_name text not null,
  author_role text not null,
  text text not null,
  photo_ids json not null,
  created_at timestamptz(3) not null,
  constraint unknown_stage foreign key (project_id, stage_id) references stages (project_id, id)
);
create index on updates (project_id, revision);
create index on updates (project_id, created_at, id);

create table photos (
  id uuid primary key,
  project_id uuid not null references projects,
  -- Null, like the source, until the photo is attached to something.
  revision integer,
  source_type text check (source_type in ('update', 'issue', 'inspection', 'checklist')),
  source_id uuid,
  stage_id uuid,
  category text not null
    check (category in ('foundation', 'structure', 'roof', 'electrical', 'plumbing', 'finishing', 'other')),
  file_key uuid not null unique,
  width integer not null,
  height integer not null,
  taken_at timestamptz(3) not null,
  uploaded_by uuid not null references users,
  constraint unknown_stage foreign key (project_id, stage_id) references stages (project_id, id)
);
create index on photos (project_id, revision);
create index on photos (project_id, taken_at, id);

create table documents (
  id uuid primary key,
  project_id uuid not null references projects,
  revision integer not null,
  stage_id uuid,
  type text not null check (type in ('contract', 'plan', 'receipt', 'quotation', 'other')),
  name text not null,
  mime text not null,
  size_bytes integer not null,
  sha256 text not null,
  file_key uuid not null unique,
  has_thumbnail boolean not null,
  replaces_id uuid references documents,
  inspection_id uuid unique references inspections,
  uploaded_by uuid not null references users,
  created_at timestamptz(3) not null,
  withdrawn_by uuid references users,
  withdrawn_at timestamptz(3),
  constraint unknown_stage foreign key (project_id, stage_id) references stages (project_id, id),
  constraint certificate_stays check (inspection_id is null or withdrawn_at is null)
);
create index on documents (project_id, revision);
create unique index already_replaced on documents (replaces_id) where withdrawn_at is null;

create table issues (
  id uuid primary key,
  project_id uuid not null references projects,
  revision integer not null,
  stage_id uuid,
  created_by uuid not null references users,
  title text not null,
  description text not null,
  category text not null check (category in ('defect', 'question', 'suggestion')),
  status text not null check (status in ('open', 'acknowledged', 'in_progress', 'resolved', 'closed')),
  photo_ids uuid[] not null,
  inspection_id uuid references inspections,
  checklist_item_id uuid,
  place text,
  reservation boolean not null,
  timeline json not null,
  created_at timestamptz(3) not null,
  resolved_at timestamptz(3),
  constraint unknown_stage foreign key (project_id, stage_id) references stages (project_id, id)
);
create index on issues (project_id, revision);

create table messages (
  id uuid primary key,
  project_id uuid not null references projects,
  revision integer not null,
  issue_id uuid not null references issues,
  author_id uuid not null references users,
  author_name text not null,
  author_role text not null,
  text text not null,
  photo_ids json not null,
  created_at timestamptz(3) not null
);
create index on messages (project_id, revision);
create index on messages (issue_id, created_at, id);

create table appointments (
  id uuid primary key,
  project_id uuid not null references projects,
  revision integer not null,
  type text not null check (type in ('inspection', 'material_selection', 'other')),
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null check (end_at > start_at),
  place text not null,
  note text,
  status text not null default 'proposed'
    check (status in ('proposed', 'confirmed', 'reschedule_requested', 'completed', 'cancelled')),
  requested_time timestamptz(3),
  request_reason text
);
create index on appointments (project_id, revision);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- The user's inbox_revision when the row last changed.
  revision integer not null,
  project_id uuid references projects,
  kind text not null check (kind in ('update', 'stage', 'appointment', 'issue', 'survey', 'document')),
  target_id uuid not null,
  title text not null,
  body text not null,
  read boolean not null default false,
  created_at timestamptz(3) not null
);
create index on notifications (user_id, revision);
create index on notifications (user_id, created_at, id);
