import { space } from '../../theme';
import { formatAge } from '../../utils/dates';
import { Card, Chip, IconCircle, Inline, Stack, Text } from '../ui';

const LOOKS = {
  ride_request: { name: 'car-clock' },
  ride_update: { name: 'car' },
  ride_message: { name: 'message-text-outline' },
  report_closed: { name: 'flag-checkered' },
  document_reminder: { name: 'calendar-clock', tone: 'warning' },
  document_expired: { name: 'calendar-remove', tone: 'bad' },
  document_decision: { name: 'file-document-outline' },
  identity_decision: { name: 'card-account-details-outline' },
  offer: { name: 'steering' },
  fleet: { name: 'account-group-outline' },
};

export function NotificationCard({ notification, isNew, now, onPress }) {
  const { kind, title, body, createdAt } = notification;
  return (
    <Card onPress={onPress}>
      <Inline align="flex-start" gap={space.md}>
        <IconCircle name="bell-outline" {...LOOKS[kind]} />
        <Stack grow gap={space.xs}>
          <Text variant="row">{title}</Text>
          <Text>{body}</Text>
          <Inline justify="space-between">
            <Text variant="meta">{formatAge(createdAt, now)}</Text>
            {isNew && <Chip tone="waiting" label="New" />}
          </Inline>
        </Stack>
      </Inline>
    </Card>
  );
}
