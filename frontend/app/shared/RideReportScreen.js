import { isActive } from '@ride/common/accounts.js';
import { REPORT_KINDS, reportObstacle } from '@ride/common/reports.js';
import { reportSchema } from '@ride/common/schemas/rides.js';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { REPORT_ICONS } from '../../components/reports/ReportCard';
import { ChoiceRow, QueryState, Screen, SubmitBar, Text, TextField } from '../../components/ui';
import { useUser } from '../../context/session';
import { completing, useScreenForm } from '../../hooks/forms/saving';
import { useOwnReports, useReportRide } from '../../hooks/rides/reports';
import { useRide } from '../../hooks/rides/rides';
import { serverNow } from '../../services/server/clock';
import { otherPartyOf } from '../../utils/rides';

function ReportForm({ ride }) {
  const reports = useOwnReports(ride.id).data ?? [];
  const name = otherPartyOf(ride).displayName;
  const canMessage = isActive(useUser()) && !ride.hasClosingAccount;
  const isMessage = (kind) => kind === 'lost_item' && canMessage;
  const form = useScreenForm({
    schema: reportSchema,
    write: completing(useReportRide(ride.id), (report) => ({
      ...report,
      asMessage: isMessage(report.kind),
    })),
    defaultValues: { kind: '', text: '' },
  });
  const chosen = useWatch({ control: form.control, name: 'kind' });
  const hints = {
    safety: `If anyone is in danger now, call ${ride.emergencyNumber}.`,
    lost_item: canMessage
      ? 'You can message each other again for a day.'
      : `You cannot message ${name}, so our staff will help.`,
  };
  const obstacleTo = (kind) =>
    reports.some((report) => report.kind === kind)
      ? 'You have reported this. Your report is on the ride.'
      : reportObstacle(ride, kind, new Date(serverNow()));

  return (
    <Screen white footer={<SubmitBar form={form} label="Send report" disabled={!chosen} />}>
      <Text variant="section" heading>
        What is it about?
      </Text>
      <View role="radiogroup" aria-label="What is it about?">
        {Object.entries(REPORT_KINDS).map(([kind, label]) => (
          <ChoiceRow
            key={kind}
            icon={REPORT_ICONS[kind]}
            title={label}
            subtitle={obstacleTo(kind) ?? hints[kind]}
            disabled={Boolean(obstacleTo(kind))}
            selected={kind === chosen}
            onPress={() => form.setValue('kind', kind)}
          />
        ))}
      </View>
      <TextField
        form={form}
        name="text"
        label="What happened?"
        multiline
        hint={
          isMessage(chosen)
            ? `${name} gets this as a message, and our staff can read it.`
            : `Only our staff read this. ${name} never sees it.`
        }
      />
    </Screen>
  );
}

export const RideReportScreen = ({ route }) => (
  <QueryState query={useRide(route.params.rideId)}>
    {(ride) => <ReportForm ride={ride} />}
  </QueryState>
);
