export const entries = `
  create table entries (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    taken_at timestamptz not null,
    mgdl smallint generated always as ((value ->> 'mgdl')::smallint) stored,
    type text collate "C" not null,
    source text not null,
    value jsonb not null,
    note text,
    photo_url text,
    device_record_id text collate "C",
    origin text,
    primary key (user_id, id)
  );
  -- With these columns included, a glucose trend is read from the index alone.
  create index entries_by_time on entries (user_id, type, taken_at) include (mgdl, source);
  -- These two spare a read from stepping over a sensor's readings, or over years of other vitals.
  create index entries_without_sensor on entries (user_id, type, taken_at)
    where not (type = 'glucose' and source = 'device');
  create index vitals_by_kind on entries (user_id, (value ->> 'kind'), taken_at) where type = 'vital';
  create unique index entries_by_device_record on entries (user_id, device_record_id)
    where device_record_id is not null;

  create table flags (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    entry_id uuid,
    side text not null check (side in ('low', 'high')),
    mgdl smallint not null,
    first_at timestamptz not null,
    last_at timestamptz not null,
    seen_at timestamptz,
    unique (user_id, entry_id)
  );
  create index flags_by_time on flags (user_id, last_at);
  create index flags_open on flags (user_id, mgdl) where seen_at is null;
  create index flags_by_urgency on flags (user_id, (mgdl < 54), (side = 'low'), last_at)
    where seen_at is null;
`;
