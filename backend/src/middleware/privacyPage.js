import escape from 'escape-html';
import { isEmail } from '#common/contact.js';
import { mailLink, phoneLink } from '#common/contactLinks.js';
import { DELETION_DUE_MONTHS } from '#common/limits.js';
import { PRIVACY_NOTICE } from '#common/privacy.js';
import { countOf } from '#common/text.js';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

const STYLE = `
  body { margin: 0; background: #F5F5F5; color: #374151; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 40rem; margin: auto; padding: 16px; overflow-wrap: anywhere }
  section { margin: 16px 0; padding: 4px 16px; border-radius: 16px; background: #FFF }
  h1, h2, h3 { color: #111 }
  h2 { font-size: 1.2rem }
  h3 { margin-bottom: 0; font-size: 1rem }
  h3 + p { margin-top: 4px }
  a { color: #2563EB }`;

const section = (title, html) => `<section><h2>${escape(title)}</h2>${html}</section>`;
const entry = ({ title, subtitle }) => `<h3>${escape(title)}</h3><p>${escape(subtitle)}</p>`;

function supportLink(contact) {
  const address = isEmail(contact) ? mailLink(contact) : phoneLink(contact);
  return `<a href="${escape(address)}">${escape(contact)}</a>`;
}

function deletionSteps(servesWeb) {
  const onTheWeb = servesWeb ? ', or <a href="/settings/data">sign in on the web</a>' : '';
  return `<p>Open Account and then Your data in the app${onTheWeb}, and choose Request deletion.
    Your profile is hidden at once, and staff erase your personal data within
    ${countOf(DELETION_DUE_MONTHS, 'month')}.</p>`;
}

/** Plain HTML, because the stores and their crawlers read it with no account and no scripts. */
export function privacyPage({ supportContact }, { servesWeb }) {
  const sections = [
    ...Object.entries(PRIVACY_NOTICE).map(([title, rows]) =>
      section(title, rows.map(entry).join('')),
    ),
    section('Delete your account', deletionSteps(servesWeb)),
    supportContact && section('Support', `<p>${supportLink(supportContact)}</p>`),
  ];
  const page = `<!doctype html>
    <html lang="en-GB">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Privacy · Driver Verification Ride</title>
    <style>${STYLE}</style>
    <main><h1>Privacy in Driver Verification Ride</h1>${sections.join('')}</main>`;
  return (req, res) => res.set('Content-Security-Policy', POLICY).send(page);
}
