export const moderation = `
  create table cases (
    id uuid primary key default gen_random_uuid(),
    subject text not null check (subject in ('post', 'comment', 'row')),
    member_id uuid not null references users on delete cascade,
    post_id uuid unique references posts on delete set null,
    participation_id uuid unique references participations on delete cascade,
    place text not null,
    evidence text,
    priority smallint not null default 2,
    waiting_since timestamptz
  );
  create index on cases (member_id);
  create index queue on cases (priority, waiting_since, id) where waiting_since is not null;

  create table reports (
    id uuid primary key default gen_random_uuid(),
    case_id uuid not null references cases on delete cascade,
    reporter_id uuid references users on delete cascade,
    reason text not null,
    note text not null default '',
    state text not null default 'open' check (state in ('open', 'upheld', 'dismissed')),
    day date,
    seen_name text,
    seen_amount bigint,
    created_at timestamptz not null
  );
  create index on reports (case_id);
  create index on reports (reporter_id, created_at);

  -- case_id and report_id are not foreign keys, because the log outlives both.
  create table decisions (
    id uuid primary key default gen_random_uuid(),
    position bigint not null unique generated always as identity,
    case_id uuid not null,
    report_id uuid,
    admin_id uuid references users on delete set null,
    member_id uuid references users on delete set null,
    action text not null,
    reason text not null,
    day date,
    muted_until timestamptz,
    former_name text,
    reverses uuid unique references decisions,
    decided_at timestamptz not null
  );
  create index on decisions (case_id);
  create index on decisions (member_id);
  create index on decisions (admin_id);

  -- The one change allowed is a foreign key's, when an account is deleted. PostgreSQL makes it
  -- from a trigger of its own, hence the depth. A reason can quote the member, so it goes too.
  create function guard_decisions() returns trigger language plpgsql as $$
  begin
    if tg_op <> 'UPDATE' or pg_trigger_depth() = 1 then
      raise exception 'The moderation log cannot be changed';
    end if;
    if new.member_id is null then
      new.reason := '';
      new.former_name := null;
    end if;
    return new;
  end $$;
  create trigger guard_rows before update or delete on decisions
    for each row execute function guard_decisions();
  create trigger guard_table before truncate on decisions execute function guard_decisions();

  create table appeals (
    decision_id uuid primary key references decisions,
    case_id uuid not null references cases on delete cascade,
    user_id uuid not null references users on delete cascade,
    text text not null,
    state text not null default 'open' check (state in ('open', 'granted', 'denied')),
    answer text not null default '',
    created_at timestamptz not null
  );
  create index on appeals (case_id);
  create index on appeals (user_id);

  create table moderation_notices (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    case_id uuid not null references cases on delete cascade,
    kind text not null check (kind in ('decision', 'outcome', 'support')),
    about_id uuid not null,
    sent_at timestamptz not null,
    is_read boolean not null default false,
    unique (user_id, about_id)
  );
  create index on moderation_notices (case_id);
`;
