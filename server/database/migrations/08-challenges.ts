export const challenges = `
  create table challenges (
    id uuid primary key default gen_random_uuid(),
    title text not null,
    description text not null,
    kind text not null check (kind in ('steps', 'habit')),
    start date not null,
    "end" date not null check ("end" >= start),
    target integer not null check (target > 0),
    device_only boolean not null,
    place jsonb
  );
  create index on challenges ("end");

  create table participations (
    id uuid primary key default gen_random_uuid(),
    challenge_id uuid not null references challenges on delete cascade,
    user_id uuid not null references users on delete cascade,
    zone text not null,
    total integer not null default 0,
    has_left boolean not null default false,
    disqualified boolean not null default false,
    unique (challenge_id, user_id)
  );
  create index on participations (user_id);
  -- The first holds the board in order. Ranks are counted from the second, which is smaller.
  create index leaderboard on participations (challenge_id, total, id)
    where not has_left and not disqualified;
  create index ranks on participations (challenge_id, total)
    where not has_left and not disqualified;

  create table challenge_days (
    user_id uuid not null references users on delete cascade,
    challenge_id uuid not null,
    day date not null,
    device integer not null,
    by_hand bigint not null,
    origin text,
    struck boolean not null default false,
    primary key (user_id, challenge_id, day),
    foreign key (user_id, challenge_id) references participations (user_id, challenge_id)
      on delete cascade
  );
`;
