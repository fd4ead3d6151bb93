import { DRIVER_MODES, isActive } from '@ride/common/accounts.js';
import { IdentityFacts } from '../../components/identity/IdentityFacts';
import { IdentityStatus } from '../../components/identity/IdentityStatus';
import { IDENTITY_STEPS } from '../../components/identity/steps';
import {
  Button,
  Card,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
  Timeline,
} from '../../components/ui';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { useIdentityState, useVerification } from '../../hooks/wallet/identity';
import { useOpen } from '../../hooks/screen/navigation';
import { describeIdentityEvent, isBeingChecked } from '../../utils/identity';

export function IdentityScreen() {
  const user = useUser();
  const { mode } = useMode();
  const open = useOpen();
  const query = useVerification();
  const status = query.data?.status;
  const state = useIdentityState();
  const mustSubmit = state !== 'approved' && !isBeingChecked(state);
  const submit = () => open('VerifyIdentity');
  const nextStep = mustSubmit ? (
    <Button label={status === 'none' ? 'Start' : 'Submit again'} onPress={submit} />
  ) : (
    DRIVER_MODES.includes(mode) && (
      <Button label="Go to your wallet" onPress={() => open('Wallet')} />
    )
  );

  return (
    <Screen footer={status && isActive(user) && nextStep}>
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
                  onPress={submit}
                />
              </RowGroup>
            )}
            {status === 'none' && (
              <Section title="The steps">
                <RowGroup>
                  {IDENTITY_STEPS.map(({ icon, title, hint }) => (
                    <Row key={title} icon={icon} title={title} subtitle={hint} />
                  ))}
                </RowGroup>
                <Text variant="meta">Only you and our staff can see your photos.</Text>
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
