export const circles = `
  create table circles (
    id uuid primary key default gen_random_uuid(),
    title text not null,
    topic text not null,
    archived boolean not null
  );

  create table circle_members (
    circle_id uuid not null references circles on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (circle_id, user_id)
  );
  create index on circle_members (user_id);

  create table posts (
    id uuid primary key default gen_random_uuid(),
    circle_id uuid not null references circles on delete cascade,
    parent_id uuid references posts on delete cascade,
    author_id uuid not null references users on delete cascade,
    text text not null,
    created_at timestamptz not null,
    hidden boolean not null default false,
    deleted_at timestamptz
  );
  create index feed on posts (circle_id, created_at, id)
    where parent_id is null and not hidden and deleted_at is null;
  create index comments on posts (parent_id, created_at, id) where parent_id is not null;
  create index posts_by_author on posts (author_id, created_at);

  create table blocks (
    id uuid primary key default gen_random_uuid(),
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    name text not null,
    unique (blocker_id, blocked_id)
  );
  create index on blocks (blocked_id);
`;
