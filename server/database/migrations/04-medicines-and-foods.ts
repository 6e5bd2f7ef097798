export const medicinesAndFoods = `
  create table medications (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    name text not null,
    dose text not null,
    frequency text not null check (frequency in ('daily', 'weekdays', 'asNeeded')),
    schedule text[] not null,
    weekdays text[] not null,
    active boolean not null,
    regimens jsonb not null,
    removed_at timestamptz,
    primary key (user_id, id)
  );

  create table foods (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    name text not null,
    portion text not null,
    grams double precision not null,
    carbs_g double precision not null,
    kcal double precision not null,
    is_own boolean not null,
    is_pinned boolean not null,
    primary key (user_id, id)
  );

  create table meals (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    name text not null,
    items jsonb not null,
    primary key (user_id, id)
  );
`;
