export const consults = `
  create extension if not exists btree_gist;

  create table coach_hours (
    coach_id uuid not null references users on delete cascade,
    weekday text not null,
    "from" text not null,
    "to" text not null,
    primary key (coach_id, weekday, "from")
  );

  create table consults (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references users on delete cascade,
    coach_id uuid not null references users on delete cascade,
    start timestamptz not null,
    "end" timestamptz not null,
    room_id uuid not null unique default gen_random_uuid(),
    has_met boolean not null default false,
    cancelled_by text check (cancelled_by in ('member', 'coach')),
    holds_slot boolean not null default true,
    check (member_id <> coach_id),
    exclude using gist (coach_id with =, tstzrange(start, "end") with &&) where (holds_slot),
    exclude using gist (member_id with =, tstzrange(start, "end") with &&) where (cancelled_by is null)
  );
  create index on consults (member_id, "end");
  create index on consults (coach_id, "end");

  create table live_sessions (
    id uuid primary key default gen_random_uuid(),
    host_id uuid not null references users on delete cascade,
    title text not null,
    start timestamptz not null,
    "end" timestamptz not null,
    seats integer not null,
    room_id uuid not null unique default gen_random_uuid()
  );
  create index on live_sessions (host_id);
  create index on live_sessions ("end");

  create table call_seats (
    id uuid primary key default gen_random_uuid(),
    room_id uuid not null,
    user_id uuid not null references users on delete cascade,
    socket_id text not null,
    is_host boolean not null,
    held_until timestamptz not null,
    unique (room_id, user_id)
  );
  create index on call_seats (socket_id);
`;
