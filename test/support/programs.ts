export const FREE_PROGRAM = 'Blood sugar basics';
export const OTHER_FREE_PROGRAM = 'Everyday health';
export const PREMIUM_PROGRAM = 'Steady weight loss';

export async function programTitled(person, title) {
  const { id } = (await person.get('/v1/programs')).data.programs.find(
    (program) => program.title === title,
  );
  return (await person.get(`/v1/programs/${id}`)).data;
}

export async function join(member, title) {
  return member.post(`/v1/programs/${(await programTitled(member, title)).id}/join`, {});
}

export async function enrollmentIn(member, title) {
  return (await member.get('/v1/enrollments')).data.enrollments.find(
    (enrollment) => enrollment.title === title,
  );
}

export async function setState(member, title, state) {
  return member.patch(`/v1/enrollments/${(await enrollmentIn(member, title)).id}`, { state });
}

export async function tick(member, title, taskId) {
  return member.put(`/v1/enrollments/${(await enrollmentIn(member, title)).id}/tasks/${taskId}`, {
    isDone: true,
  });
}
