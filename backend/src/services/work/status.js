export async function checkHealth({ pool }) {
  await pool.query('select 1');
  return { status: 'ok' };
}

export const showConfig = ({ settings }) => ({
  mapTilesUrl: settings.mapTilesUrl ?? null,
  supportContact: settings.supportContact ?? null,
  signInByMail: Boolean(settings.smtpUrl) || !settings.production,
  requiredDocuments: settings.requiredDocuments,
  demo: settings.demo ?? null,
});
