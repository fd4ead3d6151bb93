import { DRIVER_MODES, canSubmitIdentity, isActive } from '@ride/common/accounts.js';
import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../components/ui';
import { CoverCard } from '../../components/wallet/CoverCard';
import { DocumentRow } from '../../components/wallet/DocumentRow';
import { useOnline } from '../../context/connectivity';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { useOwnVehicles, useWallet } from '../../hooks/wallet/documents';
import { useOpen } from '../../hooks/screen/navigation';
import { describeVehicle, walletSections } from '../../utils/documents';

export function WalletScreen() {
  const user = useUser();
  const { mode } = useMode();
  const open = useOpen();
  const { query, wallet, now } = useWallet();
  const vehicles = useOwnVehicles();
  const canAdd = useOnline() && isActive(user);

  const add = (params) => open('AddDocument', params);
  const addButton = { label: 'Add document', icon: 'plus', disabled: !canAdd, onPress: add };
  const sections = walletSections(wallet, mode === 'owner_driver' ? vehicles : []);
  const needsIdentity = DRIVER_MODES.includes(mode) && isActive(user) && canSubmitIdentity(user);

  return (
    <Screen onRefresh={query.refetch} footer={wallet.length > 0 && <Button {...addButton} />}>
      <QueryState query={query}>
        {() => (
          <>
            {wallet.length > 0 && <CoverCard wallet={wallet} now={now} onAdd={canAdd && add} />}
            {needsIdentity && (
              <Banner
                icon="card-account-details-outline"
                title="Verify your identity"
                message="You need this to go online."
                onPress={() => open('Identity')}
              />
            )}
            {!wallet.length && (
              <EmptyState
                icon="wallet-outline"
                title="No documents yet"
                hint="Add your licence and insurance. We will remind you before they expire."
                action={addButton}
              />
            )}
            {sections.map(({ key, title, byType, vehicle, documents }) => (
              <Section key={key} title={title}>
                <RowGroup>
                  {documents.map((document) => (
                    <DocumentRow
                      key={document.id}
                      document={document}
                      showType={!byType}
                      onPress={() => open('Document', { documentId: document.id })}
                    />
                  ))}
                  {vehicle && (
                    <Row
                      icon="plus"
                      title="Add a document for this vehicle"
                      label={`Add a document for ${describeVehicle(vehicle)}`}
                      disabled={!canAdd}
                      onPress={() => add({ type: 'vehicle_registration', vehicleId: vehicle.id })}
                    />
                  )}
                </RowGroup>
              </Section>
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
