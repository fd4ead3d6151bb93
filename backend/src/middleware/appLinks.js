import express from 'express';

/** The files by which iOS and Android confirm that this address may open the phone app. */
export function appLinks({ iosTeamId, iosBundleId, androidPackage, androidCertificates }) {
  const router = express.Router();
  const publish = (name, contents) =>
    router.get(`/.well-known/${name}`, (req, res) => res.json(contents));

  if (iosTeamId && iosBundleId) {
    publish('apple-app-site-association', {
      applinks: {
        details: [{ appIDs: [`${iosTeamId}.${iosBundleId}`], components: [{ '/': '/join/*' }] }],
      },
    });
  }
  if (androidPackage && androidCertificates) {
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidCertificates.map((print) => print.toUpperCase()),
        },
      },
    ]);
  }
  return router;
}
