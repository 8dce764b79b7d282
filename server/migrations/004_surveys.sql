create table surveys (
  id uuid primary key,
  project_id uuid constraint unknown_project references projects,
  title text not null,
  questions json not null,
  translation json,
  template text,
  -- The accepted stage or handed-over project that sent this survey by itself.
  trigger_id uuid,
  status text not null default 'draft' check (status in ('draft', 'open', 'closed')),
  opens_at timestamptz(3),
  closes_at timestamptz(3),
  announced boolean not null default false,
  reminded_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (template, trigger_id),
  check (status = 'draft' or opens_at is not null)
);
create index on surveys (project_id);
create index on surveys (created_at, id);

create table responses (
  id uuid primary key,
  survey_id uuid not null references surveys,
  user_id uuid not null references users,
  answers jsonb not null,
  submitted_at timestamptz(3) not null,
  has_low_rating boolean not null,
  follow_up json,
  constraint already_submitted unique (survey_id, user_id)
);
create index on responses (user_id);
create index on responses (survey_id, submitted_at, id);
create index on responses ((follow_up is not null), submitted_at, id) where has_low_rating;

create table survey_automations (
  template text primary key,
  after_stages integer[] not null default '{}',
  on_handover boolean not null default false
);
insert into survey_automations (template) values ('after_stage'), ('handover');
