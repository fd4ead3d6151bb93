import { DOCUMENT_TYPES, EXPIRABLE_STATUSES } from '@ride/common/documents.js';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { DOCUMENT_STATES, describeScope, spellDaysLeft, spellExpiry } from '../../utils/documents';
import { Chip, Inline, Row, Text } from '../ui';

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

export function DocumentStatus({ document }) {
  return (
    <Inline wrap style={styles.status}>
      <Chip {...DOCUMENT_STATES[document.state]} />
      {document.daysLeft !== null &&
        document.state !== 'unused' &&
        EXPIRABLE_STATUSES.includes(document.status) && (
          <Text variant="meta" color="body" style={styles.days}>
            {spellDaysLeft(document.daysLeft)}
          </Text>
        )}
    </Inline>
  );
}

/**
 * `showType` is for a list that is not already headed by the type, and `scope` names the car.
 * Between a fleet and its members a document has no issuer or number, so its type is the title.
 */
export function DocumentRow({ document, showType, scope = describeScope(document), onPress }) {
  const { type, issuer, numberMasked } = document;
  const dated = joined(' · ', numberMasked, spellExpiry(document));
  return (
    <Row
      icon={DOCUMENT_TYPES[type].icon}
      title={joined(': ', (showType || !issuer) && DOCUMENT_TYPES[type].label, issuer)}
      subtitle={joined('\n', scope, dated)}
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
