import { isStaff } from '@ride/common/accounts.js';
import { TOPICS } from '@ride/common/notifications.js';
import { RowGroup, Screen, Text } from '../../components/ui';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useUser } from '../../context/session';
import { useSaveProfile } from '../../hooks/account/account';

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
        {Object.entries(TOPICS)
          .filter(([topic]) => topic !== 'staff' || isStaff(user))
          .map(([topic, words]) => (
            <SwitchRow
              key={topic}
              {...words}
              value={!mutedTopics.includes(topic)}
              disabled={save.disabled}
              onChange={(wanted) => choose(topic, wanted)}
            />
          ))}
      </RowGroup>
    </Screen>
  );
}
