import { api } from '../../services/server/api';
import { refresh, useWholeList, useWrite } from '../server/api';

const refreshes = ['/vehicles', '/documents', '/me/offer', '/fleets'];

/** The user's own vehicles, and those of their fleets. */
export const useVehicles = () => useWholeList('/vehicles', { keep: true });

export const useAddVehicle = () =>
  useWrite((vehicle) => api.post('/vehicles', vehicle), {
    // A form can choose the new vehicle only once it is in the list.
    onSuccess: () => refresh('/vehicles'),
    refreshes,
  });

export const useCorrectVehicle = (id) =>
  useWrite((changes) => api.patch(`/vehicles/${id}`, changes), {
    refreshes: [...refreshes, '/rides'],
  });

export const useRemoveVehicle = (id) =>
  useWrite(() => api.delete(`/vehicles/${id}`), { refreshes });

export const useSetHolderOffline = ({ id, holder }) =>
  useWrite(
    ({ reason }) => api.put(`/vehicles/${id}/set-offline`, { reason, driverId: holder.driverId }),
    { refreshes: ['/vehicles', '/plates', '/fleets'] },
  );
