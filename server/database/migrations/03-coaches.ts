export const coaches = `
  create table coach_profiles (
    user_id uuid primary key references users on delete cascade,
    specialty text not null check (specialty in ('nutrition', 'doctor', 'fitness')),
    bio text not null,
    approval text not null check (approval in ('waiting', 'approved', 'declined')),
    applied_at timestamptz not null
  );

  create table assignments (
    member_id uuid not null references users on delete cascade,
    coach_id uuid not null references users on delete cascade,
    assigned_at timestamptz not null,
    is_new boolean not null default true,
    primary key (member_id, coach_id),
    check (member_id <> coach_id)
  );
  create index on assignments (coach_id);
`;
