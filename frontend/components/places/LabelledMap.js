import { useState } from 'react';
import { useConfig } from '../../hooks/server/config';
import { useMapLabels } from '../../hooks/places/places';
import { useRegion } from '../../hooks/account/region';
import { RideMap } from '../map/RideMap';

/** The map, with the place names, units and tiles that this user and server have. */
export function LabelledMap(props) {
  const [view, setView] = useState(null);
  return (
    <RideMap
      labels={useMapLabels(view)}
      units={useRegion().units}
      tilesUrl={useConfig().mapTilesUrl}
      onViewChange={setView}
      {...props}
    />
  );
}
