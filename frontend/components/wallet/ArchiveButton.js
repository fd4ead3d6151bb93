import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_LABELS, canReplace } from '@ride/common/documents.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useToast } from '../../context/feedback';
import { useArchiveDocument } from '../../hooks/wallet/documents';
import { isOnlyCover } from '../../utils/documents';
import { Banner, Button, ChoiceRow, Dialog } from '../ui';

export function ArchiveButton({ document, wallet, now, onArchived }) {
  const toast = useToast();
  const archive = useArchiveDocument(document.id);
  const [asking, setAsking] = useState(false);
  const [replacedById, setReplacedById] = useState(null);
  const replacements = wallet.filter((other) => canReplace(other, document, now));
  const name = DOCUMENT_LABELS[document.type].toLowerCase();

  const confirm = () =>
    archive.run(replacedById, () => {
      setAsking(false);
      toast.show({ title: 'Document archived' });
      onArchived();
    });

  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="archive-outline"
        label="Archive"
        disabled={archive.disabled}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        icon="archive-outline"
        title="Archive this document?"
        message="It will never count again, but it stays on your record with its photos."
        confirmLabel="Archive"
        write={archive}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        {isOnlyCover(document, wallet, now) && (
          <Banner
            tone="warning"
            message={`This is your only valid ${name}. You will be set offline, and cannot drive until another one counts.`}
          />
        )}
        {replacements.length > 0 && (
          <View role="radiogroup" aria-label="Replacement">
            {replacements.map(({ id, issuer, numberMasked, expiryDate }) => (
              <ChoiceRow
                key={id}
                title={`Replace with ${issuer}`}
                subtitle={`${numberMasked} · Expires ${spellDate(expiryDate)}`}
                selected={id === replacedById}
                onPress={() => setReplacedById(id)}
              />
            ))}
            <ChoiceRow
              title="No replacement"
              selected={!replacedById}
              onPress={() => setReplacedById(null)}
            />
          </View>
        )}
      </Dialog>
    </>
  );
}
