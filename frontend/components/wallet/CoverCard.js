import { bestCover, coverIn, endsSoon, findDrivable, outlookOf } from '@ride/common/wallet.js';
import { StyleSheet } from 'react-native';
import { useMyOffer } from '../../hooks/rides/driving';
import { colors, space } from '../../theme';
import { describeVehicle, spellDaysLeft, typeInWords } from '../../utils/documents';
import { isOwn, summariseCover } from '../../utils/wallet';
import { Button, Card, IconCircle, Inline, Stack, Text } from '../ui';

function whileCovered(wallet, limit) {
  const name = typeInWords(limit.type);
  const own = isOwn(wallet, limit);
  const isDue = own && endsSoon(wallet, limit) && !outlookOf(wallet, limit).renewal;
  return {
    lines: [`${spellDaysLeft(limit.daysLeft)} on ${own ? 'your' : 'the fleet’s'} ${name}.`],
    actions: isDue ? [{ label: `Renew ${name}`, params: { renews: limit.id } }] : [],
  };
}

function actionFor(wallet, { type, document }) {
  const name = typeInWords(type);
  if (!document) return { label: `Add ${name}`, params: { type } };
  if (!isOwn(wallet, document)) return [];
  const verb = document.state === 'expired' ? 'Renew' : 'Replace';
  return { label: `${verb} ${name}`, params: { renews: document.id } };
}

const whileUncovered = (wallet, shortfalls) => ({
  lines: shortfalls.map(({ sentence }) => sentence),
  actions: shortfalls
    .filter(({ type, onItsWay }) => type && !onItsWay)
    .flatMap((shortfall) => actionFor(wallet, shortfall)),
});

/** Cover in the car that the holder drives, even if it ends soon. Failing that, in their best. */
function coverToShow(wallet, chosenId) {
  const chosen = findDrivable(wallet, chosenId);
  const cover = chosen && coverIn(wallet, chosen);
  return cover?.covered ? cover : bestCover(wallet, chosenId);
}

/** Whether the holder is covered, until when, and the way to put it right. */
export function CoverCard({ wallet, onAdd }) {
  const cover = coverToShow(wallet, useMyOffer().data?.vehicleId);
  const { label, icon, tone, shortfalls } = summariseCover(wallet, cover);
  const { lines, actions } = shortfalls.length
    ? whileUncovered(wallet, shortfalls)
    : whileCovered(wallet, cover.limit);
  return (
    <Card large style={styles.card}>
      <Inline gap={space.card}>
        <IconCircle name={icon} tone={tone} size={48} />
        <Stack grow gap={2}>
          <Text variant="section" color="onInk" heading>
            {label}
          </Text>
          {wallet.vehicles.length > 1 && cover.vehicle && (
            <Text variant="label" color="onInk">{`In the ${describeVehicle(cover.vehicle)}`}</Text>
          )}
          {lines.map((line) => (
            <Text key={line} color="onInkMuted">
              {line}
            </Text>
          ))}
        </Stack>
      </Inline>
      {onAdd && actions.length > 0 && (
        <Inline wrap align="stretch">
          {actions.map((action) => (
            <Button
              key={action.label}
              small
              variant="secondary"
              label={action.label}
              onPress={() => onAdd(action.params)}
              style={styles.action}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter, borderColor: colors.ink, backgroundColor: colors.ink },
  action: { flexGrow: 1, maxWidth: '100%' },
});
