import { regionOfRide } from '../../presenters/rides.js';
import { updateRow } from '../../database/rows.js';
import { tellStaff } from '../notices/staff.js';
import { hasAboard } from './records.js';

function receiptOf({ supportContact }, ride, alerted) {
  const { emergencyNumber } = regionOfRide(ride);
  const support = supportContact ? ` Contact support at ${supportContact}.` : '';
  const who = alerted
    ? 'Our staff have been alerted, but may not answer at once.'
    : `Your report is saved, but no member of staff can be alerted.${support}`;
  return `${who} This is not an emergency service: if anyone is in danger, call ${emergencyNumber}.`;
}

/** Tells the staff who may open a safety report. Gives it with what its reporter is told of that. */
export async function alertStaff(unit, ride, report) {
  const alerted = await tellStaff(unit, (staff) => !hasAboard(ride, staff), {
    kind: 'safety_report',
    title: 'A safety report has been made',
    body: 'Open it now.',
    data: { reportId: report.id },
  });
  const receipt = receiptOf(unit.settings, ride, alerted);
  return updateRow(unit.db, 'rideReports', report.id, { receipt });
}
