import { isMatched } from '@ride/common/rideSteps.js';
import { countOf } from '@ride/common/text.js';
import { useOnline } from '../../context/connectivity';
import { useOutbox, useUnreadMessages } from '../../hooks/rides/messages';
import { useOpen } from '../../hooks/screen/navigation';
import { shadows, tones } from '../../theme';
import { Pill } from '../ui';
import { describeUnsent } from './Bubble';

/** Leads to a ride's messages while one of the user's is stuck, or one of the other's is unread. */
export function MessageAlert({ ride }) {
  const open = useOpen();
  const [unsent] = useOutbox(ride).unsent;
  const online = useOnline();
  const trouble = unsent && describeUnsent(unsent, online);
  const unread = useUnreadMessages(ride);
  const isNews = isMatched(ride) && unread.length > 0;
  if (!trouble && !isNews) return null;

  const label = trouble ? `${trouble}: ${unsent.text}` : unread.at(-1).text;
  return (
    <Pill
      icon={trouble ? 'message-alert' : 'message-text'}
      label={label}
      accessibilityLabel={trouble ? label : `${countOf(unread.length, 'new message')}: ${label}`}
      style={[shadows.floating, { backgroundColor: tones[trouble ? 'bad' : 'waiting'].fill }]}
      onPress={() => open('Messages', { rideId: ride.id })}
    />
  );
}
