import { useState } from 'react';
import { useRegion } from '../../hooks/account/region';
import { useMapLabels, useTilesUrl } from '../../hooks/places/places';
import { RideMap } from '../map/RideMap';

/** The map, with the place names, units and tiles that this user and server have. */
export function LabelledMap(props) {
  const [view, setView] = useState(null);
  return (
    <RideMap
      labels={useMapLabels(view)}
      units={useRegion().units}
      tilesUrl={useTilesUrl()}
      onBareView={setView}
      {...props}
    />
  );
}
