create extension if not exists pg_trgm;

-- An instant as the API writes it.
create function iso(timestamptz) returns text language sql stable
  return to_char($1 at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create table server_state (
  single boolean primary key default true check (single),
  -- Part of every sync cursor. A new value makes each device sync afresh.
  epoch text not null default left(gen_random_uuid()::text, 8),
  survey_revision integer not null default 0
);
insert into server_state default values;

create table users (
  id uuid primary key,
  role text not null check (role in ('customer', 'staff', 'admin')),
  display_name text not null,
  email text constraint email_taken unique,
  phone text constraint phone_taken unique,
  locale text not null check (locale in ('th', 'en')),
  password_hash text not null,
  must_change_password boolean not null default true,
  active boolean not null default true,
  muted_kinds text[] not null default '{}',
  search_key text not null,
  profile_revision integer not null default 0,
  inbox_revision integer not null default 0,
  created_at timestamptz(3) not null,
  check (email is not null or phone is not null)
);
create index on users (created_at, id);
create index on users (role, created_at, id);
create index on users using gin (search_key gin_trgm_ops);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  used_at timestamptz not null default now()
);
create index on sessions (user_id);

-- A device has one push token, which goes when its session does.
create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users,
  token text not null unique
);
create index on push_tokens (user_id);

create table reset_codes (
  user_id uuid primary key references users,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null,
  route text not null,
  key text not null,
  answer json,
  created_at timestamptz not null default now(),
  primary key (user_id, route, key)
);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table diagnostics (
  received_on date not null default current_date,
  report jsonb not null
);
