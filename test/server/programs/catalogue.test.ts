import { conditionSchema } from '@/core/accounts/user';
import { FREE_PROGRAM, programTitled } from '@/test/support/programs';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const shipped = () => server.db.selectFrom('programs').selectAll().execute();

test('a new database has five programs, with a task for every day', async () => {
  const emptyDays = (await shipped()).map(
    ({ weeks, tasks }) => weeks * 7 - new Set(tasks.map(({ day }) => day)).size,
  );

  expect(emptyDays).toEqual([0, 0, 0, 0, 0]);
});

test('none of them advises on doses or fasting', async () => {
  expect(JSON.stringify(await shipped())).not.toMatch(
    /\b(dose|dosage|insulin|metformin|fasting|skip)/i,
  );
});

test.each(conditionSchema.options)('the condition %s matches a free program', async (condition) => {
  const member = await server.member({ conditions: [condition], goals: [] });

  expect((await member.get('/v1/programs')).data.programs).toContainEqual(
    expect.objectContaining({ isMatch: true, premium: false }),
  );
});

test('someone with type 1 is not offered diabetes prevention', async () => {
  const member = await server.member({ conditions: ['type1'], goals: ['bloodSugar'] });

  const matches = (await member.get('/v1/programs')).data.programs.filter(
    (program) => program.isMatch,
  );
  expect(matches.map(({ title }) => title)).toEqual(['Blood sugar basics', 'Everyday health']);
});

test('a program cannot be made shorter than its tasks', async () => {
  const admin = await server.admin();
  const program = await programTitled(admin, FREE_PROGRAM);

  const { data } = await admin.put(`/v1/programs/${program.id}`, { ...program, weeks: 1 });

  expect(data.message).toMatch('Some tasks fall after the last week');
});
