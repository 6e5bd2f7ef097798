export const billing = `
  create table subscriptions (
    id text primary key,
    user_id uuid not null references users on delete cascade
  );
  create index on subscriptions (user_id);

  create table purchases (
    subscription_id text not null references subscriptions on delete cascade,
    id text not null,
    user_id uuid not null references users on delete cascade,
    period text not null,
    status text not null,
    purchased_at timestamptz not null,
    expires_at timestamptz not null,
    stated_at timestamptz not null,
    primary key (subscription_id, id)
  );
  create index on purchases (user_id);

  create table premium_grants (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    starts_at timestamptz not null,
    ends_at timestamptz not null
  );
  create index on premium_grants (user_id);
`;
