import { countOf } from '@ride/common/text.js';
import { useUnreadMessages } from '../../hooks/rides/messages';
import { useOpen } from '../../hooks/screen/navigation';
import { shadows, tones } from '../../theme';
import { Pill } from '../ui';

/** Leads to the other person's new messages, until they have been read. */
export function MessageAlert({ ride }) {
  const open = useOpen();
  const unread = useUnreadMessages(ride);
  if (!unread.length) return null;
  const { text } = unread.at(-1);
  return (
    <Pill
      icon="message-text"
      label={text}
      accessibilityLabel={`${countOf(unread.length, 'new message')}: ${text}`}
      style={[shadows.floating, { backgroundColor: tones.waiting.fill }]}
      onPress={() => open('Messages', { rideId: ride.id })}
    />
  );
}
