import { isVerified } from '@ride/common/accounts.js';
import { ALWAYS_REQUIRED } from '@ride/common/documents.js';
import { MINUTE_MS } from '@ride/common/limits.js';
import { useMemo } from 'react';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { api } from '../../services/server/api';
import { archiveDocument, sendDocument, sendPhotos } from '../../services/server/documents';
import { detailsOf } from '../../utils/documentForm';
import { walletAt } from '../../utils/wallet';
import { useOpen } from '../screen/navigation';
import { useNow } from '../screen/time';
import { useApiQuery, useWholeList, useWrite } from '../server/api';
import { useConfig } from '../server/config';
import { useUpload } from '../server/uploads';
import { useVehicles } from './vehicles';

// Cover, the online switch, the trust score and a fleet's compliance all follow from documents.
const refreshes = ['/documents', '/me', '/fleets'];

/** The user's `wallet`, for the rules in common/wallet.js. It is whole once `query` has data. */
export function useWallet() {
  const user = useUser();
  const { id: holderId, timeZone: zone } = user;
  const unverified = !isVerified(user);
  const { requiredDocuments: requiredTypes = ALWAYS_REQUIRED } = useConfig();
  const documents = useWholeList('/documents', { keep: true });
  const vehicles = useVehicles();
  const now = useNow(MINUTE_MS);
  const wallet = useMemo(
    () =>
      walletAt({
        holderId,
        zone,
        unverified,
        requiredTypes,
        now: new Date(now),
        documents: documents.data ?? [],
        vehicles: vehicles.data ?? [],
      }),
    [holderId, zone, unverified, requiredTypes, now, documents.data, vehicles.data],
  );
  return { wallet, query: documents.data ? vehicles : documents };
}

export const useDocument = (id) => useApiQuery(`/documents/${id}`, { keep: true });

/** Opens the list that a document is kept in: for a fleet operator, that is its vehicle's page. */
export function useOpenListOf() {
  const open = useOpen();
  const { mode } = useMode();
  return ({ vehicle, fleetId }) => {
    if (mode !== 'fleet_operator') return open('Wallet');
    if (vehicle && !vehicle.removed) return open('Vehicle', { vehicleId: vehicle.id });
    return open(fleetId ? 'FleetVehicles' : 'Wallet');
  };
}

export const useAddDocument = (draft, options) =>
  useUpload((values, upload) => sendDocument(detailsOf(values), draft, upload), {
    refreshes,
    ...options,
  });

export const useAddPhotos = (id, draft) =>
  useUpload(
    async ({ photos }, upload) =>
      sendPhotos(await api.get(`/documents/${id}`), photos, draft, upload),
    { refreshes },
  );

export const useArchiveDocument = (id) =>
  useWrite((replacedById) => archiveDocument(id, replacedById), { refreshes });
