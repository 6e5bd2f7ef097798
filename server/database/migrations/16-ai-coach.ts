export const aiCoach = `
  create table nudges (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    date date not null,
    kind text not null check (kind in ('daily', 'summary')),
    text text not null,
    is_fixed boolean not null default true,
    created_at timestamptz not null,
    ask_ai_at timestamptz not null,
    read_at timestamptz,
    unique (user_id, date, kind)
  );
  create index nudges_still_fixed on nudges (created_at) where is_fixed;
  create index users_by_zone on users (timezone);

  create table ai_exchanges (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    position bigint generated always as identity,
    text text not null,
    reply text,
    is_fixed boolean not null,
    sent_at timestamptz not null,
    counts_until timestamptz,
    primary key (user_id, id)
  );
  create index ai_exchanges_in_order on ai_exchanges (user_id, position);
  create index ai_exchanges_counted on ai_exchanges (user_id, counts_until)
    where counts_until is not null;

  create table ai_reports (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    reply_id uuid not null,
    text text not null,
    reported_at timestamptz not null,
    reviewed_at timestamptz,
    unique (user_id, reply_id)
  );
  create index ai_reports_open on ai_reports (reported_at, id) where reviewed_at is null;
`;
