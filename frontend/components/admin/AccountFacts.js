import { isVerified } from '@ride/common/accounts.js';
import { spellDate } from '@ride/common/calendar.js';
import { COUNTRY_NAMES } from '@ride/common/countries.js';
import { formatContact } from '../../utils/contact';
import { formatDay } from '../../utils/dates';
import { IDENTITY_STATES } from '../../utils/identity';
import { MODE_DETAILS } from '../../utils/modes';
import { Banner, Fact, RowGroup } from '../ui';

/** A suspension's reason outlives a deletion request, so staff see it before they erase. */
export function AccountNotices({ account }) {
  const { status, suspensionReason, deletionRequestedAt, deletionDueDate, erasedAt } = account;
  return (
    <>
      {deletionRequestedAt && !erasedAt && (
        <Banner
          tone="ended"
          icon="delete-clock"
          title={`Erase by ${spellDate(deletionDueDate)}`}
          message={`They asked on ${formatDay(deletionRequestedAt)}.${suspensionReason ? '' : ' The account was not suspended.'}`}
        />
      )}
      {deletionRequestedAt && account.hasOpenSafetyReport && (
        <Banner
          tone="bad"
          title="A safety report on one of their rides is open"
          message="The account can be erased once that report is closed."
        />
      )}
      {suspensionReason && (
        <Banner
          tone="warning"
          icon="account-lock"
          title={status === 'suspended' ? 'Why it is suspended' : 'This account had been suspended'}
          message={suspensionReason}
        />
      )}
    </>
  );
}

export function AccountFacts({ account }) {
  const facts = {
    Contact: account.authId && formatContact(account.authId),
    Identity: IDENTITY_STATES[account.verificationStatus].label,
    [isVerified(account) ? 'Verified name' : 'Name on revoked ID']: account.verifiedName,
    'Profile name': account.displayName,
    Country: COUNTRY_NAMES[account.countryCode],
    Modes: account.modes.map((mode) => MODE_DETAILS[mode].label).join(', '),
    Joined: formatDay(account.createdAt),
    Erased: account.erasedAt && formatDay(account.erasedAt),
    Id: account.id,
  };
  return (
    <RowGroup>
      {Object.entries(facts).map(
        ([label, value]) => value && <Fact key={label} label={label} value={value} />,
      )}
    </RowGroup>
  );
}
