import { DRIVER_MODES, isActive } from '@ride/common/accounts.js';
import { IdentityFacts } from '../../components/identity/IdentityFacts';
import { IdentityStatus } from '../../components/identity/IdentityStatus';
import {
  Button,
  Card,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  Timeline,
} from '../../components/ui';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { useIdentityState, useVerification } from '../../hooks/wallet/identity';
import { useOpen } from '../../hooks/screen/navigation';
import { describeIdentityEvent, isBeingChecked } from '../../utils/identity';

const NEEDS = [
  {
    icon: 'pencil-outline',
    title: 'Your details',
    subtitle: 'Legal name, date of birth and country',
  },
  {
    icon: 'card-account-details-outline',
    title: 'A photo ID',
    subtitle: 'Passport, driving licence or national ID card',
  },
  {
    icon: 'account-box-outline',
    title: 'A selfie',
    subtitle: 'Only you and our reviewers can see your photos',
  },
];

function NextStep({ status, mustSubmit }) {
  const open = useOpen();
  return mustSubmit ? (
    <Button
      label={status === 'none' ? 'Start' : 'Submit again'}
      onPress={() => open('VerifyIdentity')}
    />
  ) : (
    <Button label="Go to your wallet" onPress={() => open('Wallet')} />
  );
}

export function IdentityScreen() {
  const user = useUser();
  const { mode } = useMode();
  const open = useOpen();
  const query = useVerification();
  const status = query.data?.status;
  const state = useIdentityState();
  const mustSubmit = state !== 'approved' && !isBeingChecked(state);
  const hasNextStep = status && isActive(user) && (mustSubmit || DRIVER_MODES.includes(mode));

  return (
    <Screen footer={hasNextStep && <NextStep status={status} mustSubmit={mustSubmit} />}>
      <QueryState query={query}>
        {({ submission, events }) => (
          <>
            <IdentityStatus verification={query.data} />
            {status === 'approved' && isActive(user) && !isBeingChecked(submission.status) && (
              <RowGroup>
                <Row
                  icon="autorenew"
                  title="Submit again"
                  subtitle="For a new name or a new ID. You stay verified meanwhile."
                  label="Submit again"
                  onPress={() => open('VerifyIdentity')}
                />
              </RowGroup>
            )}
            {status === 'none' && (
              <Section title="What you need">
                <RowGroup>
                  {NEEDS.map((need) => (
                    <Row key={need.title} {...need} />
                  ))}
                </RowGroup>
              </Section>
            )}
            {submission && (
              <Section title="What you sent">
                <IdentityFacts {...submission} />
              </Section>
            )}
            {events.length > 0 && (
              <Section title="History">
                <Card>
                  <Timeline items={events.map(describeIdentityEvent).reverse()} />
                </Card>
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
