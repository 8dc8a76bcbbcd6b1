const releaseConfig = require("../app.config");

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, "web"],
  // Icons and plugins shape the native build, which is always made from the parent project.
  icon: undefined,
  android: { package: releaseConfig.android.package },
  plugins: [],
};
