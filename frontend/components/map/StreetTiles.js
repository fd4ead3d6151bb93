import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { tilesIn } from './camera';
import { retryTile } from './tileRetries';

const addressOf = (template, tile) =>
  template.replace(/\{(\w+)\}/g, (_, name) => ({ s: 'a', r: '@2x', ...tile })[name]);

function Tile({ uri, box, onSettle }) {
  const [failures, setFailures] = useState(0);
  const [tries, setTries] = useState(1);
  useEffect(() => {
    const timer = retryTile(failures, () => setTries(failures + 1));
    return () => clearTimeout(timer);
  }, [failures]);

  function fail() {
    setFailures(tries);
    onSettle(false);
  }
  return (
    <Image
      key={tries}
      testID="street-tile"
      source={{ uri }}
      fadeDuration={0}
      style={[styles.tile, box]}
      onLoad={() => onSettle(true)}
      onError={fail}
    />
  );
}

/** The tiles in view, for the drawn map. Calls `onBare(true)` if the server has none of them. */
export function StreetTiles({ tilesUrl, view, area, onBare }) {
  const [loaded, setLoaded] = useState({});
  const tiles = tilesIn(view, area).map((tile) => ({ ...tile, uri: addressOf(tilesUrl, tile) }));
  const outcomes = tiles.map(({ uri }) => loaded[uri]);
  const isBare = !outcomes.includes(true);
  const isKnown = !isBare || !outcomes.includes(undefined);
  useEffect(() => {
    if (isKnown) onBare(isBare);
  }, [isKnown, isBare, onBare]);

  const note = (settled) => (outcome) =>
    setLoaded((last) =>
      Object.fromEntries(tiles.map(({ uri }) => [uri, uri === settled ? outcome : last[uri]])),
    );

  return (
    <View aria-hidden style={styles.tiles}>
      {tiles.map(({ uri, box }) => (
        <Tile key={uri} uri={uri} box={box} onSettle={note(uri)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { position: 'absolute' },
});
