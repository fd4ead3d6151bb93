import { isActive } from '@ride/common/accounts.js';
import { isUnused, outlookOf } from '@ride/common/wallet.js';
import { StoredImages } from '../../components/photos/StoredImages';
import {
  Button,
  Card,
  Inline,
  QueryState,
  RowGroup,
  Screen,
  Section,
  Timeline,
} from '../../components/ui';
import { ArchiveButton } from '../../components/wallet/ArchiveButton';
import { DocumentFacts } from '../../components/wallet/DocumentFacts';
import { DocumentHeading } from '../../components/wallet/DocumentHeading';
import { DocumentRow } from '../../components/wallet/DocumentRow';
import { useOnline } from '../../context/connectivity';
import { useUser } from '../../context/session';
import { useDocument, useOpenListOf, useWallet } from '../../hooks/wallet/documents';
import { useUnsent } from '../../hooks/wallet/unsent';
import { useOpen } from '../../hooks/screen/navigation';
import { describeDocumentEvent } from '../../utils/documents';
import { findDocument } from '../../utils/wallet';

function followUpTo(document, wallet, unsent) {
  const { id, state, status } = document;
  if (state === 'needs_photos') {
    const { draft } = unsent.find(({ documentId }) => documentId === id) ?? {};
    if (draft)
      return {
        label: 'Send again',
        icon: 'upload',
        to: ['AddDocument', { draft: draft.name, send: true }],
      };
    return { label: 'Add photos', icon: 'camera-outline', to: ['AddPhotos', { documentId: id }] };
  }
  const { renewal } = outlookOf(wallet, document);
  if (renewal && status === 'expired') {
    return {
      label: 'Its renewal',
      icon: 'autorenew',
      to: ['Document', { documentId: renewal.id }],
    };
  }
  const label = { valid: 'Renew', expired: 'Renew', rejected: 'Add again' }[status];
  return label && { label, icon: 'autorenew', to: ['AddDocument', { renews: id }] };
}

export function DocumentScreen({ route }) {
  const { documentId } = route.params;
  const user = useUser();
  const online = useOnline();
  const open = useOpen();
  const openListOf = useOpenListOf();
  const detail = useDocument(documentId);
  // The wallet has all but the history, so a document never opened before still shows offline.
  const { query, wallet } = useWallet();
  const { unsent } = useUnsent(wallet);
  const document = query.data && findDocument(wallet, documentId);

  if (!document) {
    return (
      <Screen>
        <QueryState query={detail}>
          {() => <QueryState query={query}>{() => null}</QueryState>}
        </QueryState>
      </Screen>
    );
  }

  const replacement = findDocument(wallet, document.replacedById);
  const followUp = !isUnused(wallet, document) && followUpTo(document, wallet, unsent);
  const actions = isActive(user) && document.status !== 'archived' && (
    <Inline align="stretch">
      <ArchiveButton document={document} wallet={wallet} onArchived={() => openListOf(document)} />
      {followUp && (
        <Button
          grow
          icon={followUp.icon}
          label={followUp.label}
          disabled={!online}
          onPress={() => open(...followUp.to)}
        />
      )}
    </Inline>
  );

  return (
    <Screen footer={actions}>
      <DocumentHeading document={document} wallet={wallet} />
      {document.fileKeys.length > 0 && <StoredImages fileKeys={document.fileKeys} />}
      <DocumentFacts document={document} />
      {replacement && (
        <Section title="Replaced by">
          <RowGroup>
            <DocumentRow
              document={replacement}
              onPress={() => open('Document', { documentId: replacement.id })}
            />
          </RowGroup>
        </Section>
      )}
      <Section title="History">
        <Card>
          <QueryState query={detail}>
            {({ events }) => <Timeline items={events.map(describeDocumentEvent).reverse()} />}
          </QueryState>
        </Card>
      </Section>
    </Screen>
  );
}
