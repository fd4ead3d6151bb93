import { tiedVehicleId } from '@ride/common/documents.js';
import { useCompliance } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';
import { formatContact } from '../../utils/contact';
import { formatDay } from '../../utils/dates';
import { describeVehicle, documentAt } from '../../utils/documents';
import { NOT_VERIFIED, describeCompliance, memberName } from '../../utils/fleets';
import { Banner, Fact, Row, RowGroup, Section, Sheet, Text } from '../ui';
import { DocumentRow } from '../wallet/DocumentRow';
import { MemberActions } from './MemberActions';

function MemberDocuments({ member, now }) {
  const expiring = useCompliance(member.fleetId).data?.expiring ?? [];
  if (!member.documents.length) {
    return <Text color="muted">None yet. Ask them to add their licence to their wallet.</Text>;
  }
  return (
    <RowGroup outlined>
      {member.documents.map(({ plate, ...document }) => (
        <DocumentRow
          key={document.id}
          document={{
            ...documentAt(document, now),
            ...(expiring.some(({ id }) => id === document.id) && { state: 'expiring' }),
          }}
          scope={tiedVehicleId(document) ? (plate ?? 'A car outside this fleet') : undefined}
        />
      ))}
    </RowGroup>
  );
}

export function MemberSheet({ member, now, onClose }) {
  const { legalName, onlineIn } = member;
  const open = useOpen();

  function openVehicle() {
    onClose();
    open('Vehicle', { vehicleId: onlineIn.id });
  }

  return (
    <Sheet
      visible
      title={memberName(member)}
      onClose={onClose}
      footer={<MemberActions member={member} onDone={onClose} />}
    >
      <Banner {...describeCompliance(member)} />
      {!legalName && (
        <Banner
          tone={NOT_VERIFIED.tone}
          icon={NOT_VERIFIED.icon}
          title={NOT_VERIFIED.label}
          message="This is a profile name, which they can edit. They cannot go online."
        />
      )}
      <RowGroup outlined>
        {onlineIn && (
          <Row
            icon="access-point"
            tone="waiting"
            title="Online now"
            subtitle={describeVehicle(onlineIn)}
            onPress={openVehicle}
          />
        )}
        <Fact label="Contact" value={formatContact(member.contact)} />
        <Fact label="Joined" value={formatDay(member.joinedAt)} />
      </RowGroup>
      <Section title="Documents">
        <MemberDocuments member={member} now={now} />
      </Section>
    </Sheet>
  );
}
