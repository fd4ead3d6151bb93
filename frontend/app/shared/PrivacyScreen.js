import { PRIVACY_NOTICE } from '@ride/common/privacy.js';
import { Row, RowGroup, Screen, Section } from '../../components/ui';

export function PrivacyScreen() {
  return (
    <Screen>
      {Object.entries(PRIVACY_NOTICE).map(([title, rows]) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map((row) => (
              <Row key={row.title} prose {...row} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
