import { useNavigation, useRoute } from '@react-navigation/native';
import { useStored } from '../../hooks/screen/stored';
import { Banner } from '../ui';
import { SafetySheet } from './SafetySheet';

/** Asks a passenger whose ride has strayed, until they have opened Safety from here or the notice. */
export function SafetyCheck({ ride }) {
  const navigation = useNavigation();
  const { safety } = useRoute().params;
  const [answeredId, setAnsweredId, loaded] = useStored('safetyCheckAnswered', null);

  function close() {
    setAnsweredId(ride.id);
    navigation.setParams({ safety: undefined });
  }

  if (safety) return <SafetySheet ride={ride} onClose={close} />;
  if (!ride.safetyCheckAt || !loaded || answeredId === ride.id) return null;
  return (
    <Banner
      tone="bad"
      icon="shield-alert-outline"
      title="Are you all right?"
      message="This ride has not gone as planned. Open Safety to get help."
      onPress={() => navigation.setParams({ safety: true })}
    />
  );
}
