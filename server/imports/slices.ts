import { setImmediate as letOthersRun } from 'node:timers/promises';

const SLICE_BYTES = 128 * 1024;
const LINE_FEED = 0x0a;

/** A file's text, a slice at a time, so that other members' requests are answered in between. */
export async function* slicesOf(file: Uint8Array): AsyncGenerator<string, undefined> {
  const decoder = new TextDecoder();
  let start = 0;
  while (start < file.length) {
    let end = start + SLICE_BYTES;
    // Parted from its carriage return, it would count as a second line end.
    if (file[end] === LINE_FEED) end += 1;
    const text = decoder.decode(file.subarray(start, end), { stream: true });
    // papaparse takes one kind of line end a file, and would join the rows that have another.
    yield text.replace(/\r\n?/g, '\n');
    await letOthersRun();
    start = end;
  }
}
