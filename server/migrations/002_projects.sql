-- Each write to a project adds one to its revision, and stamps the rows that it changes with the result.
create table projects (
  id uuid primary key,
  -- Stands for the project in sync cursors, which must stay short.
  number integer generated always as identity unique,
  revision integer not null default 0,
  name text not null,
  plot_label text not null,
  house_model text,
  start_date date not null,
  planned_end_date date not null,
  contract_total numeric(14, 2) not null check (contract_total >= 0),
  status text not null default 'active' check (status in ('active', 'handed_over', 'on_hold')),
  progress_percent integer not null default 0 check (progress_percent between 0 and 100),
  current_stage json,
  search_key text not null,
  created_at timestamptz(3) not null,
  check (planned_end_date >= start_date)
);
create index on projects (created_at, id);
create index on projects using gin (search_key gin_trgm_ops);

create table project_members (
  user_id uuid not null references users,
  project_id uuid not null references projects,
  role text not null check (role in ('customer', 'staff')),
  primary key (user_id, project_id)
);
create index on project_members (project_id);

-- What devices must drop at their next sync.
create table removals (
  project_id uuid not null references projects,
  revision integer not null,
  kind text not null,
  id uuid not null
);
create index on removals (project_id, revision);

create table stages (
  id uuid primary key,
  project_id uuid not null references projects,
  revision integer not null,
  position integer not null,
  title text not null,
  amount numeric(14, 2) not null check (amount >= 0),
  weight_percent integer not null check (weight_percent between 0 and 100),
  status text not null check (status in ('pending', 'in_progress', 'ready_for_inspection', 'rework', 'accepted')),
  version integer not null,
  checklist json not null,
  history json not null,
  planned_start_date date,
  planned_end_date date,
  accepted_at timestamptz(3),
  accepted_by uuid references users,
  unique (project_id, id),
  unique (project_id, position) deferrable initially deferred,
  constraint accepted_by_someone check ((status = 'accepted') = (accepted_at is not null and accepted_by is not null)),
  constraint ready_only_when_ticked check (
    status not in ('ready_for_inspection', 'accepted') or not checklist::jsonb @> '[{"done": false}]'
  )
);
create unique index one_stage_in_progress on stages (project_id) where status = 'in_progress';

create function refuse_change_to_accepted_stage() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE'
    or (new.status, new.title, new.amount, new.weight_percent, new.checklist::jsonb, new.accepted_at, new.accepted_by)
      is distinct from
      (old.status, old.title, old.amount, old.weight_percent, old.checklist::jsonb, old.accepted_at, old.accepted_by)
  then
    raise check_violation using message = 'an accepted stage is frozen';
  end if;
  return new;
end $$;
create trigger accepted_stage_is_frozen before update or delete on stages
  for each row when (old.status = 'accepted') execute function refuse_change_to_accepted_stage();

create function check_stage_weights() returns trigger language plpgsql as $$
begin
  if (select sum(weight_percent) from stages where project_id = coalesce(new.project_id, old.project_id))
    is distinct from 100
  then
    raise check_violation using message = 'stage weights must total 100';
  end if;
  return null;
end $$;
create constraint trigger stage_weights_total_100 after insert or delete or update of weight_percent on stages
  deferrable initially deferred for each row execute function check_stage_weights();

create table inspections (
  id uuid primary key,
  project_id uuid not null references projects,
  revision integer not null,
  stage_id uuid not null references stages,
  round integer not null,
  customer_id uuid not null references users,
  customer_name text not null,
  result text not null check (result in ('accepted', 'rejected')),
  comment text,
  issue_ids uuid[] not null,
  photo_ids uuid[] not null,
  -- What was accepted, as it stood. The certificate is drawn from this alone.
  snapshot jsonb,
  created_at timestamptz(3) not null,
  unique (stage_id, round),
  check ((result = 'accepted') = (snapshot is not null))
);
create index on inspections (project_id, revision);
create unique index one_acceptance on inspections (stage_id) where result = 'accepted';

create table stage_templates (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  stages json not null,
  created_at timestamptz(3) not null default now()
);
