// The app's own list is in app.config.js.
const APP_LINK_PATTERNS = ['/g/*', '/p/*', '/r/*', '/b/*'];

export function buildAppleAssociation({ appleAppId }) {
  const components = APP_LINK_PATTERNS.map((pattern) => ({ '/': pattern }));
  return { applinks: { details: appleAppId ? [{ appIDs: [appleAppId], components }] : [] } };
}

export function buildAndroidAssociation({ androidPackage, androidCertFingerprints }) {
  if (!androidPackage || androidCertFingerprints.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
