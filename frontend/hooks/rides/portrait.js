import { useQuery } from '@tanstack/react-query';
import { setUser } from '../../context/session';
import { fetchImage } from '../../services/photos/photos';
import { api } from '../../services/server/api';
import { useWrite } from '../server/api';

export const useShowPortrait = () =>
  useWrite((show) => api.put('/me/portrait', { show }), {
    onSuccess: setUser,
    refreshes: ['/me/profile'],
  });

/** The driver's face, held in memory only for as long as it is on show. */
export const usePortrait = (rideId) =>
  useQuery({
    queryKey: ['portrait', rideId],
    queryFn: () => fetchImage(`/rides/${rideId}/portrait`),
    staleTime: 'static',
    gcTime: 0,
  });
