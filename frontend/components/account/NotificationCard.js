import { NOTIFICATION_KINDS } from '@ride/common/notifications.js';
import { space } from '../../theme';
import { formatAge } from '../../utils/dates';
import { Card, Chip, IconCircle, Inline, Stack, Text } from '../ui';

export function NotificationCard({ notification, isNew, now, onPress }) {
  const { kind, title, body, createdAt } = notification;
  const { icon = 'bell-outline', tone } = NOTIFICATION_KINDS[kind] ?? {};
  return (
    <Card onPress={onPress}>
      <Inline align="flex-start" gap={space.md}>
        <IconCircle name={icon} tone={tone} />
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
