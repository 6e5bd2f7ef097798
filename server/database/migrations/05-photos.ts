export const photos = `
  create table photos (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    created_at timestamptz not null,
    jpeg bytea not null,
    primary key (user_id, id)
  );
  -- A JPEG does not compress, so PostgreSQL need not try.
  alter table photos alter jpeg set storage external;

  create index on photos (user_id, created_at);
  create index entries_by_photo on entries (user_id, photo_url) where photo_url is not null;
`;
