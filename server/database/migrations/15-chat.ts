export const chat = `
  create table conversations (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references users on delete cascade,
    coach_id uuid not null references users on delete cascade
  );
  -- Two coaches who coach each other still have one conversation.
  create unique index conversations_by_pair
    on conversations (least(member_id, coach_id), greatest(member_id, coach_id));
  create index on conversations (member_id);
  create index on conversations (coach_id);

  create table messages (
    id uuid primary key,
    position bigint generated always as identity,
    conversation_id uuid not null references conversations on delete cascade,
    sender_id uuid not null references users on delete cascade,
    recipient_id uuid not null references users on delete cascade,
    text text not null,
    image_url text,
    sent_at timestamptz not null,
    read_at timestamptz
  );
  create index messages_in_order on messages (conversation_id, position);
  create index messages_unread on messages (conversation_id, recipient_id) where read_at is null;
  create index messages_by_image on messages (image_url) where image_url is not null;
  create index on messages (sender_id);
  create index on messages (recipient_id);

  create unlogged table presences (
    user_id uuid not null references users on delete cascade,
    socket_id text not null,
    expires_at timestamptz not null,
    primary key (user_id, socket_id)
  );
`;
