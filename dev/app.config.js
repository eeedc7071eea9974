const { createAppConfig } = require('../app.config');

// The dev project serves JavaScript only. Icons and plugins belong to native builds, which run
// from the repository root.
module.exports = () => {
  const { name, slug, version, scheme, platforms, orientation, userInterfaceStyle, extra } =
    createAppConfig();
  return {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    extra,
    platforms: [...platforms, 'web'],
  };
};
