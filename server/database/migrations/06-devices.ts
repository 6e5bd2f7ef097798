export const devices = `
  create table device_links (
    user_id uuid primary key references users on delete cascade,
    id uuid not null default gen_random_uuid(),
    platform text not null,
    connected boolean not null,
    last_sync_at timestamptz
  );

  create table hidden_entries (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    echo_of uuid,
    taken_at timestamptz,
    type text collate "C",
    value jsonb,
    device_record_id text collate "C",
    origin text,
    primary key (user_id, id)
  );
  create unique index hidden_entries_by_device_record on hidden_entries (user_id, device_record_id)
    where device_record_id is not null;
  create index hidden_entries_by_time on hidden_entries (user_id, type, taken_at)
    where taken_at is not null;
  create index hidden_entries_by_original on hidden_entries (user_id, echo_of)
    where echo_of is not null;
`;
