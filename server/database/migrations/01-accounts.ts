export const accounts = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    role text not null default 'member' check (role in ('member', 'coach', 'admin')),
    name text not null default '',
    birth_year integer,
    sex text,
    height_cm double precision,
    weight_kg double precision,
    conditions text[] not null default '{}',
    goals text[] not null default '{}',
    glucose_unit text not null default 'mg/dL',
    timezone text not null default 'UTC',
    reminder_times text[] not null default '{}',
    location_opt_in boolean not null default false,
    shares_logs boolean not null default false,
    ai_consent boolean not null default false,
    created_at timestamptz not null,
    deleted_requested_at timestamptz
  );

  create table identities (
    issuer text not null,
    subject text not null,
    user_id uuid not null unique references users on delete cascade,
    primary key (issuer, subject)
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);
`;
