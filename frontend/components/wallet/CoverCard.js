import { spellDate } from '@ride/common/calendar.js';
import { coverAt } from '@ride/common/cover.js';
import { DOCUMENT_LABELS } from '@ride/common/documents.js';
import { EXPIRING_DAYS } from '@ride/common/limits.js';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { spellDaysLeft } from '../../utils/documents';
import { Button, Card, IconCircle, Inline, Stack, Text } from '../ui';

const nameOf = (type) => DOCUMENT_LABELS[type].toLowerCase();

// Why a type does not count yet although one is in the wallet, most hopeful first.
const ON_ITS_WAY = {
  upcoming: (document) => `starts on ${spellDate(document.issueDate)}`,
  pending: () => 'is waiting for review',
  needs_photos: () => 'needs its photos',
};

function onItsWay(wallet, type) {
  const [document] = Object.keys(ON_ITS_WAY).flatMap((state) =>
    wallet.filter((other) => other.type === type && other.state === state),
  );
  return document && `Your ${nameOf(type)} ${ON_ITS_WAY[document.state](document)}.`;
}

function covered(limit, wallet) {
  const soon = limit.daysLeft <= EXPIRING_DAYS;
  const renewal = onItsWay(
    wallet.filter(({ endsAt }) => endsAt > limit.endsAt),
    limit.type,
  );
  return {
    icon: soon ? 'shield-alert' : 'shield-check',
    tone: soon ? 'warning' : 'good',
    title: `Covered until ${spellDate(limit.expiryDate)}`,
    lines: [`${spellDaysLeft(limit.daysLeft)} on your ${nameOf(limit.type)}.`],
    actions:
      soon && !renewal
        ? [{ label: `Renew ${nameOf(limit.type)}`, params: { renews: limit.id } }]
        : [],
  };
}

const notCovered = (missing, wallet) => ({
  icon: 'shield-off',
  tone: 'bad',
  title: 'Not covered',
  lines: missing.map((type) => onItsWay(wallet, type) ?? `${DOCUMENT_LABELS[type]} required.`),
  actions: missing
    .filter((type) => !onItsWay(wallet, type))
    .map((type) => ({ label: `Add ${nameOf(type)}`, params: { type } })),
});

/** Whether licence and insurance both hold, until when, and the way to put it right. */
export function CoverCard({ wallet, now, onAdd }) {
  const { limit, missing } = coverAt(wallet, now);
  const { icon, tone, title, lines, actions } = limit
    ? covered(limit, wallet)
    : notCovered(missing, wallet);
  return (
    <Card large style={styles.card}>
      <Inline gap={space.card}>
        <IconCircle name={icon} tone={tone} size={48} />
        <Stack grow gap={2}>
          <Text variant="section" color="onInk" heading>
            {title}
          </Text>
          {lines.map((line) => (
            <Text key={line} color="onInkMuted">
              {line}
            </Text>
          ))}
        </Stack>
      </Inline>
      {onAdd && actions.length > 0 && (
        <Inline align="stretch">
          {actions.map(({ label, params }) => (
            <Button
              key={label}
              small
              grow
              variant="secondary"
              label={label}
              onPress={() => onAdd(params)}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter, borderColor: colors.ink, backgroundColor: colors.ink },
});
