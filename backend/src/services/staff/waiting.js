import { sql } from 'kysely';
import { isAdmin } from '#common/accounts.js';
import { atHour, dateIn, later } from '#common/calendar.js';
import { DAY_MS, MAX_PAGE_SIZE, OVERDUE_WORK_MS, REMINDER_HOUR } from '#common/limits.js';
import { countOf } from '#common/text.js';
import { notify } from '../notices/notifications.js';
import { activeStaff } from '../notices/staff.js';
import { isWithin } from '../work/limits.js';
import { transactEach } from '../work/unit.js';

// Counted for each date in the person's own zone.
const DAILY_NOTICE = { what: 'notices of waiting work', count: 1, windowMs: 2 * DAY_MS };

/** What has waited since `since` or longer. Nobody handles their own records or rides. */
async function waitingFor({ db }, { id }, since) {
  const { rows } = await sql`
    with open as (
      select report.id, report.seq, kind from ride_reports report join rides on rides.id = ride_id
      where closed_at is null and report.created_at <= ${since}
        and ${id} not in (passenger_id, driver_id))
    select
      (select count(*)::int from review_items
        where ready and owner_id <> ${id} and created_at <= ${since}) as reviews,
      (select count(*)::int from open) as reports,
      (select count(*)::int from deletion_requests join users on users.id = user_id
        where deletion_requested_at <= ${since}) as deletions,
      array(select id::text from open where kind = 'safety' order by seq limit ${MAX_PAGE_SIZE})
        as safety_report_ids`.execute(db);
  return rows[0];
}

export const showWaiting = (unit) => waitingFor(unit, unit.user, unit.now);

async function remindOne(unit, staff) {
  const { now } = unit;
  const today = dateIn(now, staff.timeZone);
  if (now < atHour(today, REMINDER_HOUR, staff.timeZone)) return;
  const overdue = await waitingFor(unit, staff, later(now, -OVERDUE_WORK_MS));
  const piles = [
    { tab: 'Queue', what: 'review', count: overdue.reviews },
    { tab: 'Reports', what: 'report', count: overdue.reports },
    { tab: 'Deletions', what: 'deletion request', count: isAdmin(staff) && overdue.deletions },
  ].filter(({ count }) => count);
  if (!piles.length || !(await isWithin(unit, DAILY_NOTICE, `${staff.id} ${today}`))) return;
  await notify(unit, staff.id, {
    kind: 'work_waiting',
    title: 'Waiting for over a day',
    body: `${piles.map(({ count, what }) => countOf(count, what)).join(', ')}.`,
    data: { tab: piles[0].tab },
  });
}

export const remindStaff = async (parts) =>
  transactEach(parts, await activeStaff(parts), remindOne);
