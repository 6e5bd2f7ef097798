// Expo looks up a route to a public address to learn its own, unless it sees no network at all.
const os = require('node:os');

os.networkInterfaces = function noInterfaces() {
  return {};
};
