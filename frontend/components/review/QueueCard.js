import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { space } from '../../theme';
import { subjectOf } from '../../utils/checks';
import { useOpen } from '../../hooks/screen/navigation';
import { Avatar, Card, Chip, Icon, Inline, Stack, Tag, Text } from '../ui';

/** A waiting or decided `item`, which opens its review. `chip` is its state, and `time` in words. */
export function QueueCard({ item, time, chip }) {
  const { id, owner, documentType, own } = item;
  const open = useOpen();
  return (
    <Card meaning={id} onPress={() => open('Review', { reviewId: id })}>
      <Inline gap={space.md}>
        <Avatar name={owner.displayName} />
        <Stack grow gap={6}>
          <Stack gap={2}>
            <Text variant="row">{owner.displayName ?? 'No name given'}</Text>
            <Text variant="meta">{time}</Text>
          </Stack>
          <Inline wrap gap={6}>
            <Tag
              icon={DOCUMENT_TYPES[documentType]?.icon ?? 'account-box-outline'}
              label={subjectOf(item)}
            />
            <Chip {...chip} />
            {own && <Chip tone="ended" icon="account-lock" label="Your own" />}
          </Inline>
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Inline>
    </Card>
  );
}
