import { text } from 'node:stream/consumers';
import { slicesOf } from '@/server/imports/slices';

test.each(['', 'a', 'ab', 'abc'])(
  'after %j, no slice breaks a letter or a line end',
  async (lead) => {
    const file = Buffer.from(lead + 'é\r\n'.repeat(50_000));

    const lines = (await text(slicesOf(file))).slice(lead.length, -1).split('\n');

    expect(new Set(lines)).toEqual(new Set(['é']));
  },
);
