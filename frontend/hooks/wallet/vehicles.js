import { api } from '../../services/server/api';
import { useWholeList, useWrite } from '../server/api';

const refreshes = ['/vehicles', '/me/offer'];

/** The user's own vehicles, and those of their fleets. */
export const useVehicles = () => useWholeList('/vehicles', { keep: true });

export const useAddVehicle = () =>
  useWrite((vehicle, options) => api.post('/vehicles', vehicle, options), { refreshes });

export const useRemoveVehicle = () =>
  useWrite((id) => api.delete(`/vehicles/${id}`), { refreshes });
