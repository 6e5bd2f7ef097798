const { expo } = require('../app.json');

/** The dev entry as an Expo project of its own. Native builds are made from the root's app.json. */
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
};
