export const realtime = `
  -- Socket.IO's adapter passes events too large for NOTIFY through here, and clears them within a minute.
  create unlogged table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;
