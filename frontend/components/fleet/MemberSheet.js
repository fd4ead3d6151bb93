import { DOCUMENT_LABELS } from '@ride/common/documents.js';
import { StyleSheet } from 'react-native';
import { useToast } from '../../context/feedback';
import { useCompliance, useMemberStep } from '../../hooks/fleets/fleets';
import { space } from '../../theme';
import { formatContact } from '../../utils/contact';
import { formatDay } from '../../utils/dates';
import { DOCUMENT_ICONS, DOCUMENT_STATES, spellExpiry } from '../../utils/documents';
import { COMPLIANCE_LOOKS, describeCause, memberName } from '../../utils/fleets';
import { ReasonButton } from '../account/ReasonButton';
import { Banner, Chip, Fact, Inline, Row, RowGroup, Section, Sheet, Text } from '../ui';

const STEPS = {
  active: {
    step: 'suspend',
    verb: 'Suspend',
    done: 'suspended',
    icon: 'account-lock-outline',
    destructive: true,
    message: 'They cannot use your vehicles until you reinstate them.',
  },
  suspended: {
    step: 'reinstate',
    verb: 'Reinstate',
    done: 'reinstated',
    icon: 'account-check-outline',
    message: 'They can use your vehicles again.',
  },
};

function StepButton({ member, onDone }) {
  const { step, verb, done, ...question } = STEPS[member.status];
  const toast = useToast();
  const name = memberName(member);
  return (
    <ReasonButton
      label={step === 'suspend' ? 'Suspend from fleet' : verb}
      question={{ ...question, title: `${verb} ${name}?`, confirmLabel: verb }}
      write={useMemberStep(member, step)}
      onDone={() => {
        toast.show({ title: `${name} is ${done}` });
        onDone();
      }}
    />
  );
}

function DatedDocument({ document, expiring }) {
  const { type, status } = document;
  return (
    <Row icon={DOCUMENT_ICONS[type]} title={DOCUMENT_LABELS[type]} subtitle={spellExpiry(document)}>
      <Inline style={styles.status}>
        <Chip {...DOCUMENT_STATES[expiring ? 'expiring' : status]} />
      </Inline>
    </Row>
  );
}

export function MemberSheet({ member, onClose }) {
  const { compliance, complianceCause, suspensionReason, documents } = member;
  const { label, icon, tone } = COMPLIANCE_LOOKS[compliance];
  const expiring = useCompliance(member.fleetId).data?.expiring ?? [];
  return (
    <Sheet
      visible
      title={memberName(member)}
      onClose={onClose}
      footer={<StepButton member={member} onDone={onClose} />}
    >
      <Banner
        tone={tone}
        icon={icon}
        title={label}
        message={suspensionReason ?? describeCause(complianceCause)}
      />
      <RowGroup outlined>
        <Fact label="Contact" value={formatContact(member.contact)} />
        <Fact label="Joined" value={formatDay(member.joinedAt)} />
      </RowGroup>
      <Section title="Documents">
        {documents.length ? (
          <RowGroup outlined>
            {documents.map((document) => (
              <DatedDocument
                key={document.id}
                document={document}
                expiring={expiring.some(({ id }) => id === document.id)}
              />
            ))}
          </RowGroup>
        ) : (
          <Text color="muted">
            None yet. Ask them to add a licence and insurance to their wallet.
          </Text>
        )}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ status: { marginTop: space.xs } });
