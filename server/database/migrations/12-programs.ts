import pg from 'pg';
import { bloodSugarBasics } from '@/server/programs/starters/bloodSugarBasics';
import { diabetesPrevention } from '@/server/programs/starters/diabetesPrevention';
import { everydayHealth } from '@/server/programs/starters/everydayHealth';
import { pcos } from '@/server/programs/starters/pcos';
import { steadyWeightLoss } from '@/server/programs/starters/steadyWeightLoss';

const STARTERS = [bloodSugarBasics, everydayHealth, diabetesPrevention, steadyWeightLoss, pcos];

export const programs = `
  create table programs (
    id uuid primary key default gen_random_uuid(),
    title text not null,
    summary text not null,
    evidence text not null,
    conditions text[] not null,
    goals text[] not null,
    weeks integer not null,
    premium boolean not null,
    tasks jsonb not null
  );

  create table enrollments (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    program_id uuid not null references programs,
    start_date date not null,
    state text not null check (state in ('active', 'paused', 'completed', 'left')),
    mark_date date not null,
    mark_day integer not null,
    needs_premium boolean not null,
    completed_task_ids text[] not null default '{}'
  );
  create index on enrollments (user_id);
  create unique index on enrollments (user_id, program_id) where state in ('active', 'paused');

  create table program_invitations (
    member_id uuid not null references users on delete cascade,
    program_id uuid not null references programs,
    coach_id uuid not null references users on delete cascade,
    primary key (member_id, program_id)
  );

  insert into programs (title, summary, evidence, conditions, goals, weeks, premium, tasks)
  select title, summary, evidence, conditions, goals, weeks, premium, tasks
  from jsonb_populate_recordset(null::programs, ${pg.escapeLiteral(JSON.stringify(STARTERS))});
`;
