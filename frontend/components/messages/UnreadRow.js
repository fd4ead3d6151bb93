import { countOf } from '@ride/common/text.js';
import { useUnreadMessages } from '../../hooks/rides/messages';
import { useOpen } from '../../hooks/screen/navigation';
import { Row } from '../ui';

/** Leads to the other person's new messages, until they have been read. */
export function UnreadRow({ ride }) {
  const open = useOpen();
  const unread = useUnreadMessages(ride);
  if (!unread.length) return null;
  return (
    <Row
      icon="message-text"
      tone="waiting"
      title={countOf(unread.length, 'new message')}
      subtitle={unread.at(-1).text}
      lines={1}
      onPress={() => open('Messages', { rideId: ride.id })}
    />
  );
}
