/** A Wednesday, at noon UTC. */
export const NOW = '2027-03-10T12:00:00.000Z';

let time = new Date(NOW);

/** The one clock of the test server and the test phone. It stands still until a test moves it. */
export const clock = {
  now: () => time,
  set(instant: string) {
    time = new Date(instant);
  },
  advance(ms: number) {
    time = new Date(time.getTime() + ms);
  },
};
