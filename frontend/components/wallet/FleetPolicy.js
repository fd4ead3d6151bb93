import { soonestFirst } from '@ride/common/cover.js';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { useWallet } from '../../hooks/wallet/documents';
import { useUnsent } from '../../hooks/wallet/unsent';
import { Row, RowGroup } from '../ui';
import { DocumentRow } from './DocumentRow';
import { UnsentDocuments } from './UnsentDocuments';

/** The operator's unsent papers, and the fleet's latest policy for every car or the way to add one. */
export function FleetPolicy({ fleetId }) {
  const open = useOpen();
  const canWrite = useCanWrite();
  const { wallet } = useWallet();
  const policy = wallet.documents
    .filter((one) => one.fleetId === fleetId && one.status !== 'archived')
    .sort(soonestFirst)
    .at(-1);
  const add = () => open('AddDocument', { type: 'insurance', fleetId });
  return (
    <>
      <UnsentDocuments wallet={wallet} {...useUnsent(wallet)} />
      <RowGroup>
        {policy ? (
          <DocumentRow
            showType
            document={policy}
            onPress={() => open('Document', { documentId: policy.id })}
          />
        ) : (
          <Row
            icon="shield-car"
            title="Add one policy for every car"
            subtitle="If your insurance covers the whole fleet."
            onPress={canWrite ? add : undefined}
          />
        )}
      </RowGroup>
    </>
  );
}
