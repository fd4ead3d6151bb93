import { DOCUMENT_LABELS } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { space } from '../../theme';
import { formatAge } from '../../utils/dates';
import { DOCUMENT_ICONS } from '../../utils/documents';
import { Avatar, Card, Chip, Icon, Inline, Stack, Tag, Text } from '../ui';

function checksChip(checks) {
  const count = (wanted) => checks.filter(({ result }) => result === wanted).length;
  if (count('differs')) {
    return {
      tone: 'bad',
      icon: 'close-circle',
      label: `${countOf(count('differs'), 'check')} failed`,
    };
  }
  if (count('unreadable')) {
    return { tone: 'warning', icon: 'help-circle', label: `${count('unreadable')} unreadable` };
  }
  return { tone: 'good', icon: 'check-circle', label: 'Checks match' };
}

export function QueueCard({ item, now, onPress }) {
  const { owner, documentType, checks, own, createdAt } = item;
  return (
    <Card onPress={onPress}>
      <Inline gap={space.md}>
        <Avatar name={owner.displayName} />
        <Stack grow gap={6}>
          <Stack gap={2}>
            <Text variant="row">{owner.displayName ?? 'No name given'}</Text>
            <Text variant="meta">{formatAge(createdAt, now)}</Text>
          </Stack>
          <Inline wrap gap={6}>
            <Tag
              icon={DOCUMENT_ICONS[documentType] ?? 'account-box-outline'}
              label={DOCUMENT_LABELS[documentType] ?? 'Identity'}
            />
            {checks.length > 0 && <Chip {...checksChip(checks)} />}
            {own && <Chip tone="ended" icon="account-lock" label="Your own" />}
          </Inline>
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Inline>
    </Card>
  );
}
