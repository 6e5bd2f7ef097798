// Hermes's own DateTimeFormat lacks the offsets that @date-fns/tz reads, and some zones' names.
// Of the Intl parts that the replacement builds on, Hermes lacks only Locale.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
