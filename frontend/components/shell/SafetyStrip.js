import { countOf } from '@ride/common/text.js';
import { View } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { useWaiting } from '../../hooks/staff/waiting';
import { column, tones } from '../../theme';
import { Banner } from '../ui';

/** Above every screen of a member of staff, until each safety report has been closed. */
export function SafetyStrip() {
  const open = useOpen();
  const { safetyReportIds: ids } = useWaiting();
  if (!ids?.length) return null;
  return (
    <View style={{ backgroundColor: tones.bad.fill }}>
      <Banner
        tone="bad"
        icon="shield-alert"
        title={countOf(ids.length, 'open safety report')}
        onPress={() => (ids.length > 1 ? open('Reports') : open('Report', { reportId: ids[0] }))}
        style={column}
      />
    </View>
  );
}
