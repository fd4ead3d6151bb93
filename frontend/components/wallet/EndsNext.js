import { spellDate } from '@ride/common/calendar.js';
import { nameOf } from '@ride/common/documents.js';
import { endingDocuments } from '@ride/common/wallet.js';
import { useOpen } from '../../hooks/screen/navigation';
import { tones } from '../../theme';
import { adviseOnRenewal } from '../../utils/wallet';
import { Row, Text } from '../ui';
import { FoldedSection } from './FoldedSection';

/** The next document to end with nothing to follow it, and any other that needs attention. */
export function EndsNext({ wallet }) {
  const open = useOpen();
  const ending = endingDocuments(wallet)
    .map((document) => ({ document, advice: adviseOnRenewal(wallet, document) }))
    .filter(({ advice }, index) => advice || index === 0);
  return (
    <FoldedSection
      title="Ends next"
      items={ending}
      first={3}
      renderRow={({ document, advice }) => (
        <Row
          key={document.id}
          icon="calendar-clock"
          tone={advice ? 'warning' : 'neutral'}
          title={nameOf(document, document.vehicle)}
          subtitle={`Last day ${spellDate(document.expiryDate)}`}
          onPress={() => open('Document', { documentId: document.id })}
        >
          {advice ? <Text color={tones.warning.text}>{advice}</Text> : null}
        </Row>
      )}
    />
  );
}
