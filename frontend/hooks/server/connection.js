import { catchUpDelay, connectTimeout, TRIES_BEFORE_POLLING } from '@ride/common/traffic.js';
import { useEffect } from 'react';
import { setSocketDown, useOnline } from '../../context/connectivity';
import { recheckConnection } from '../../services/server/network';
import { queryClient } from '../../services/server/queryClient';
import {
  cancelRejoin,
  isAfterRestart,
  noteSocketLost,
  noteSocketOpened,
  rejoinLater,
} from '../../services/server/restarts';
import { socket } from '../../services/server/socket';
import { liveRidesNow } from '../rides/rides';
import { keyOf, refresh } from './api';
import { refreshIfNewsWasMissed } from './news';

function refreshRidesAndOffer() {
  queryClient.invalidateQueries({ queryKey: keyOf('/rides', { live: true }) });
  refresh('/me/offer', ...liveRidesNow().map(({ id }) => `/rides/${id}`));
}

function connect() {
  socket.io.timeout(connectTimeout(isAfterRestart()));
  socket.connect();
}

function keepConnected() {
  let failedTries = 0;
  let catchUpTimer;

  // Events sent before this connection are gone for good, so ask for the true state.
  function onConnect() {
    failedTries = 0;
    setSocketDown(false);
    if (isAfterRestart()) {
      refreshRidesAndOffer();
      clearTimeout(catchUpTimer);
      catchUpTimer = setTimeout(refreshIfNewsWasMissed, catchUpDelay());
    } else refresh('/');
    noteSocketOpened();
  }

  function onFailure() {
    // The server has ended or refused this socket, so the session may be over.
    if (!socket.active) refresh('/me');
    if (!isAfterRestart() || ++failedTries >= TRIES_BEFORE_POLLING) setSocketDown(true);
    recheckConnection();
    rejoinLater(connect);
  }

  function onDisconnect(reason) {
    noteSocketLost(reason, { onRide: liveRidesNow().length > 0 });
    if (isAfterRestart()) return rejoinLater(connect);
    if (!socket.active) return onFailure();
    recheckConnection();
    connect();
  }

  socket.on('connect', onConnect).on('connect_error', onFailure).on('disconnect', onDisconnect);
  connect();
  return () => {
    cancelRejoin();
    clearTimeout(catchUpTimer);
    socket.off('connect', onConnect).off('connect_error', onFailure);
    socket.off('disconnect', onDisconnect).disconnect();
  };
}

/** Keeps the socket open while signed in and online. */
export function useSocketConnection() {
  const online = useOnline();
  useEffect(() => (online ? keepConnected() : undefined), [online]);
}
