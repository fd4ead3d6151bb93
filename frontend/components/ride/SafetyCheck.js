import { Banner } from '../ui';

export const SafetyCheck = ({ safety }) =>
  safety.needsAsking && (
    <Banner
      tone="bad"
      icon="shield-alert-outline"
      title="Are you all right?"
      message="This ride has not gone as planned. Open Safety to get help."
      onPress={safety.open}
    />
  );
