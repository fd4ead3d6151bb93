import { DRIVER_MODES } from '@ride/common/accounts.js';
import { listInWords } from '@ride/common/text.js';
import { coverIn } from '@ride/common/wallet.js';
import { IdentityNotice } from '../../components/identity/IdentityNotice';
import { Button, EmptyState, QueryState, Screen } from '../../components/ui';
import { VehicleRow } from '../../components/vehicles/VehicleRow';
import { CoverCard } from '../../components/wallet/CoverCard';
import { DocumentSections } from '../../components/wallet/DocumentSections';
import { EndsNext } from '../../components/wallet/EndsNext';
import { FoldedSection } from '../../components/wallet/FoldedSection';
import { UnsentDocuments } from '../../components/wallet/UnsentDocuments';
import { useMode } from '../../context/mode';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { useWallet } from '../../hooks/wallet/documents';
import { useUnsent } from '../../hooks/wallet/unsent';
import { typeInWords } from '../../utils/documents';
import { isOwn } from '../../utils/wallet';

/** The holder's own cars come first, then those of a fleet that they could drive today. */
function Cars({ wallet }) {
  const open = useOpen();
  const own = wallet.vehicles.filter((vehicle) => isOwn(wallet, vehicle));
  const covered = wallet.vehicles.filter((vehicle) => coverIn(wallet, vehicle).covered);
  return (
    <FoldedSection
      title="Your cars"
      items={[...new Set([...own, ...covered, ...wallet.vehicles])]}
      first={3}
      renderRow={(vehicle) => (
        <VehicleRow
          key={vehicle.id}
          wallet={wallet}
          vehicle={vehicle}
          onPress={() => open('Vehicle', { vehicleId: vehicle.id })}
        />
      )}
    />
  );
}

export function WalletScreen() {
  const { mode } = useMode();
  const open = useOpen();
  const canWrite = useCanWrite();
  const { query, wallet } = useWallet();
  const drafts = useUnsent(wallet);
  // A document whose photos never arrived shows once, as its draft.
  const documents = wallet.documents.filter(
    ({ id, state }) =>
      state !== 'needs_photos' || !drafts.unsent.some((one) => one.documentId === id),
  );

  const add = (params) => open('AddDocument', params);
  const addButton = { label: 'Add document', icon: 'plus', disabled: !canWrite, onPress: add };
  const isEmpty = !documents.length && !drafts.unsent.length;
  // An operator keeps papers for others to drive on, and needs no cover of their own.
  const showsCover = mode !== 'fleet_operator';

  return (
    <Screen footer={!isEmpty && <Button {...addButton} />}>
      <QueryState query={query}>
        {() => (
          <>
            <UnsentDocuments wallet={wallet} {...drafts} />
            {showsCover && !isEmpty && <CoverCard wallet={wallet} onAdd={canWrite && add} />}
            {DRIVER_MODES.includes(mode) && <IdentityNotice />}
            {isEmpty && (
              <EmptyState
                icon="wallet-outline"
                title="No documents yet"
                hint={`Add your ${listInWords(wallet.requiredTypes.map(typeInWords))}. We will remind you before they expire.`}
                action={addButton}
              />
            )}
            {showsCover && <Cars wallet={wallet} />}
            <EndsNext wallet={wallet} />
            <DocumentSections documents={documents} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
