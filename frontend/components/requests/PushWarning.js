import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import { useUser } from '../../context/session';
import { useOpen } from '../../hooks/screen/navigation';
import { arePushesRefused } from '../../services/alerts/push';
import { Banner } from '../ui';

const WARNING = { tone: 'warning', title: 'Requests ring only while the app is open' };

/** For an online driver whose phone would stay quiet in the background. */
export function PushWarning() {
  const open = useOpen();
  const { mutedTopics } = useUser();
  // Read again whenever the app comes back, as it does from the phone's settings.
  const refused = useQuery({
    queryKey: ['pushesRefused'],
    queryFn: arePushesRefused,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  }).data;

  if (refused) {
    const message = 'Allow this app’s notifications in your phone’s settings.';
    return <Banner {...WARNING} message={message} onPress={() => Linking.openSettings()} />;
  }
  if (Platform.OS === 'web' || !mutedTopics?.includes('rides')) return null;
  const message = 'You have muted ride updates. Turn them back on.';
  return <Banner {...WARNING} message={message} onPress={() => open('NotificationChoices')} />;
}
