import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { DOCUMENT_STATES } from '../../utils/documents';
import { isOwn, shortfallOf } from '../../utils/wallet';
import { Row } from '../ui';

/** Something that driving needs and that is not there yet. `waiting` means that others must act. */
export const UnmetRow = ({ waiting, ...row }) => (
  <Row icon={waiting ? 'timer-sand' : 'plus'} tone={waiting ? 'waiting' : 'neutral'} {...row} />
);

/** A required document that is missing for a vehicle. It leads to where that is put right. */
export function ShortfallRow({ wallet, vehicle, type }) {
  const open = useOpen();
  const canWrite = useCanWrite();
  const { document, onItsWay } = shortfallOf(wallet, vehicle, type);
  const car = DOCUMENT_TYPES[type].personal ? null : vehicle;
  const isFleets = document && !isOwn(wallet, document);

  const state = document
    ? `${DOCUMENT_STATES[document.state].label}${isFleets ? ' (the fleet’s)' : ''}`
    : `Not added yet${car ? ` for ${car.plate}` : ''}`;
  const fix =
    document && !isFleets
      ? ['Document', { documentId: document.id }]
      : canWrite && ['AddDocument', { type, ...(car && { vehicleId: car.id }) }];
  return (
    <UnmetRow
      title={DOCUMENT_TYPES[type].label}
      subtitle={state}
      waiting={onItsWay && (isFleets || document.state !== 'needs_photos')}
      onPress={fix ? () => open(...fix) : undefined}
    />
  );
}
