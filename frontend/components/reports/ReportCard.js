import { REPORT_KINDS } from '@ride/common/reports.js';
import { accountName } from '../../utils/accounts';
import { formatMoment } from '../../utils/dates';
import { Banner, Card, Chip, IconCircle, Inline, Stack, Text } from '../ui';

export const REPORT_ICONS = {
  safety: 'shield-alert-outline',
  lost_item: 'bag-personal-outline',
  fare: 'cash',
  other: 'dots-horizontal',
};

const STATUS_CHIPS = {
  open: { label: 'Open', icon: 'timer-sand', tone: 'waiting' },
  closed: { label: 'Answered', icon: 'check-circle', tone: 'done' },
};

/** A report and its answer. Staff's copy also names the reporter. `lines` caps the text. */
export function ReportCard({ report, lines, ...card }) {
  const { kind, text, status, reason, reporter, createdAt } = report;
  return (
    <Card {...card}>
      <Inline gap={10}>
        <IconCircle name={REPORT_ICONS[kind]} tone={kind === 'safety' ? 'bad' : 'neutral'} />
        <Stack grow gap={2}>
          <Text variant="row">{REPORT_KINDS[kind]}</Text>
          <Text variant="meta">{formatMoment(createdAt)}</Text>
        </Stack>
        <Chip {...STATUS_CHIPS[status]} />
      </Inline>
      {text ? <Text numberOfLines={lines}>{text}</Text> : null}
      {reporter && (
        <Text variant="meta">{`From ${accountName(reporter)}, the ${reporter.role}`}</Text>
      )}
      {reason && <Banner tone="neutral" icon="reply" title="Our answer" message={reason} />}
    </Card>
  );
}
