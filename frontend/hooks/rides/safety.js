import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useStored } from '../screen/stored';

/**
 * The Safety sheet of a ride's screen, which `open()` or a tapped notice brings up. The passenger
 * of a ride that has strayed `needsAsking` whether they are all right, until they have seen it.
 */
export function useSafety(ride) {
  const navigation = useNavigation();
  const isFromNotice = Boolean(useRoute().params.safety);
  const [opened, setOpened] = useState(false);
  const [answeredId, setAnsweredId, loaded] = useStored('safetyCheckAnswered', null);
  return {
    isOpen: opened || isFromNotice,
    needsAsking: Boolean(ride.safetyCheckAt) && loaded && answeredId !== ride.id,
    open: () => setOpened(true),
    close() {
      setOpened(false);
      if (ride.safetyCheckAt) setAnsweredId(ride.id);
      if (isFromNotice) navigation.setParams({ safety: undefined });
    },
  };
}
