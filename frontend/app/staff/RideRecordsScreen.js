import { shiftDate } from '@ride/common/calendar.js';
import { rideRecordsQuery } from '@ride/common/schemas/documents.js';
import { Banner, Screen, SubmitBar, Text } from '../../components/ui';
import { DateField } from '../../components/ui/DateField';
import { useToast } from '../../context/feedback';
import { useApiForm } from '../../hooks/forms/forms';
import { useToday } from '../../hooks/screen/time';
import { useDownloadRideRecords } from '../../hooks/staff/admin';

export function RideRecordsScreen() {
  const today = useToday();
  const toast = useToast();
  const form = useApiForm({
    schema: rideRecordsQuery,
    defaultValues: { from: shiftDate(today, { months: -1 }), to: today },
    write: useDownloadRideRecords(),
    onDone: (saved) => saved && toast.show({ title: 'File saved' }),
  });
  return (
    <Screen white footer={<SubmitBar form={form} icon="download" label="Download CSV" />}>
      <Text>
        A spreadsheet for a licensing officer or an insurer. Each ride has its driver, passenger,
        plate, route and fare, and the documents that covered it.
      </Text>
      <DateField form={form} name="from" label="From" />
      <DateField form={form} name="to" label="To" />
      <Banner
        tone="neutral"
        icon="eye-outline"
        message="Both days are included. The file holds names and addresses, so each download goes in the audit log."
      />
    </Screen>
  );
}
