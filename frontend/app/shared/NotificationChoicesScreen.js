import { isStaff } from '@ride/common/accounts.js';
import { isEmail } from '@ride/common/contact.js';
import { TOPICS } from '@ride/common/notifications.js';
import { RowGroup, Screen, Text } from '../../components/ui';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useUser } from '../../context/session';
import { useSaveProfile } from '../../hooks/account/account';
import { formatContact } from '../../utils/contact';

export function NotificationChoicesScreen() {
  const user = useUser();
  const save = useSaveProfile();
  // A switch moves at once, and moves back if the save fails.
  const { mute, unmute } = save.pending ? save.input : {};
  const isOn = (topic) => topic === unmute || (topic !== mute && !user.mutedTopics.includes(topic));
  const contact = formatContact(user.authId);

  return (
    <Screen>
      <Text>Choose what is sent to you. Everything still reaches your inbox.</Text>
      <RowGroup>
        {Object.entries(TOPICS)
          .filter(([topic]) => topic !== 'staff' || isStaff(user))
          .map(([topic, words]) => (
            <SwitchRow
              key={topic}
              {...words}
              value={isOn(topic)}
              disabled={save.disabled}
              onChange={(wanted) => save.run(wanted ? { unmute: topic } : { mute: topic })}
            />
          ))}
      </RowGroup>
      <Text variant="meta">
        {`Each topic is pushed to the phones that you are signed in on. Reminders, decisions, suspensions, answers to reports and urgent fleet news are also ${isEmail(user.authId) ? `e-mailed to ${contact}` : `texted to ${contact} if no push can reach you`}. Safety alerts cannot be switched off.`}
      </Text>
    </Screen>
  );
}
