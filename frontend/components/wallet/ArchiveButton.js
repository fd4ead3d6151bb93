import { canReplace, isPersonal, tiedVehicleId } from '@ride/common/documents.js';
import { endsCover } from '@ride/common/wallet.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useToast } from '../../context/feedback';
import { useArchiveDocument } from '../../hooks/wallet/documents';
import { describeScope, spellExpiry, typeInWords } from '../../utils/documents';
import { Banner, Button, ChoiceRow, Dialog } from '../ui';

const areForDifferentCars = (one, other) =>
  Boolean(one.vehicleId && other.vehicleId) && one.vehicleId !== other.vehicleId;

function warnOfLoss(document) {
  const name = typeInWords(document.type);
  if (document.fleetId) {
    return 'Drivers will be set offline in any of the fleet’s cars that has no other insurance.';
  }
  if (tiedVehicleId(document)) {
    return `This is the only valid ${name} for ${document.vehicle.plate}. Whoever relies on it will be set offline.`;
  }
  return isPersonal(document)
    ? `This is your only valid ${name}. You will be set offline, and cannot drive until another one counts.`
    : `You will be set offline in any car that has no other ${name}, and cannot drive it until one counts.`;
}

export function ArchiveButton({ document, wallet, onArchived }) {
  const toast = useToast();
  const archive = useArchiveDocument(document.id);
  const [asking, setAsking] = useState(false);
  const [replacedById, setReplacedById] = useState(null);
  const replacements = wallet.documents.filter(
    (other) => canReplace(other, document, wallet.now) && !areForDifferentCars(other, document),
  );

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
        {endsCover(wallet, document) && <Banner tone="warning" message={warnOfLoss(document)} />}
        {replacements.length > 0 && (
          <View role="radiogroup" aria-label="Replacement">
            {replacements.map((other) => (
              <ChoiceRow
                key={other.id}
                title={`Replace with ${other.issuer}`}
                subtitle={[describeScope(other), other.numberMasked, spellExpiry(other)]
                  .filter(Boolean)
                  .join(' · ')}
                selected={other.id === replacedById}
                onPress={() => setReplacedById(other.id)}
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
