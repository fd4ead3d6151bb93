import { DOCUMENT_LABELS, EXPIRABLE_STATUSES } from '@ride/common/documents.js';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { DOCUMENT_ICONS, DOCUMENT_STATES, spellDaysLeft, spellExpiry } from '../../utils/documents';
import { Chip, Inline, Row, Text } from '../ui';

export function DocumentStatus({ document }) {
  return (
    <Inline wrap style={styles.status}>
      <Chip {...DOCUMENT_STATES[document.state]} />
      {EXPIRABLE_STATUSES.includes(document.status) && (
        <Text variant="meta" color="body" style={styles.days}>
          {spellDaysLeft(document.daysLeft)}
        </Text>
      )}
    </Inline>
  );
}

/** `showType` is for a list that is not already headed by the type. */
export function DocumentRow({ document, showType, onPress }) {
  const { type, issuer, numberMasked } = document;
  return (
    <Row
      icon={DOCUMENT_ICONS[type]}
      title={showType ? `${DOCUMENT_LABELS[type]}: ${issuer}` : issuer}
      subtitle={`${numberMasked} · ${spellExpiry(document)}`}
      onPress={onPress}
    >
      <DocumentStatus document={document} />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: space.xs, rowGap: space.xs },
  days: { fontWeight: '600' },
});
