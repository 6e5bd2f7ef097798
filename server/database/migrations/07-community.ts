export const community = `
  create table community_profiles (
    user_id uuid primary key references users on delete cascade,
    name text not null,
    is_alias boolean not null default true,
    terms_accepted_at timestamptz
  );
  create unique index community_names on community_profiles (lower(name));
`;
