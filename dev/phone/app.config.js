const { name, slug, scheme } = require('../../app.json').expo;

// The development build is made from the root's configuration. This project
// only serves it a bundle, so it needs what identifies the app and no more.
module.exports = {
  name,
  slug,
  scheme,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};
