import { PUSH_TOPICS } from '@ride/common/notifications.js';
import { RowGroup, Screen, Text } from '../../components/ui';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useUser } from '../../context/session';
import { useSaveProfile } from '../../hooks/account/account';

const LOOKS = {
  rides: { icon: 'car-outline', subtitle: 'Requests, arrivals, cancellations and reports' },
  messages: { icon: 'message-text-outline', subtitle: 'From your driver or passenger' },
  reminders: { icon: 'calendar-clock', subtitle: 'Before and when a document expires' },
  reviews: { icon: 'gavel', subtitle: 'On your identity and documents' },
  account: { icon: 'account-group-outline', subtitle: 'Suspensions, roles and being set offline' },
};

export function NotificationChoicesScreen() {
  const user = useUser();
  const save = useSaveProfile();
  // A switch moves at once, and moves back if the save fails.
  const { mutedTopics } = save.pending ? save.input : user;

  function choose(topic, wanted) {
    const others = mutedTopics.filter((muted) => muted !== topic);
    save.run({ mutedTopics: wanted ? others : [...others, topic] });
  }

  return (
    <Screen>
      <Text>Choose what is pushed to your phone. Everything still reaches your inbox.</Text>
      <RowGroup>
        {Object.entries(PUSH_TOPICS).map(([topic, { label }]) => (
          <SwitchRow
            key={topic}
            title={label}
            {...LOOKS[topic]}
            value={!mutedTopics.includes(topic)}
            disabled={save.disabled}
            onChange={(wanted) => choose(topic, wanted)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
