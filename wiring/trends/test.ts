/** Fresh stand-ins for one test's phone. */
export function testServices() {
  return { sharePdf: async () => {} };
}
