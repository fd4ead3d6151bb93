import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { coverIn, describeBar, findVehicle } from '@ride/common/wallet.js';
import { Masthead } from '../../components/account/Masthead';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { CorrectVehicleButton } from '../../components/vehicles/CorrectVehicleButton';
import { PlateHolder } from '../../components/vehicles/PlateHolder';
import { RemoveVehicleButton } from '../../components/vehicles/RemoveVehicleButton';
import { DocumentRow } from '../../components/wallet/DocumentRow';
import { DocumentSections } from '../../components/wallet/DocumentSections';
import { FoldedSection } from '../../components/wallet/FoldedSection';
import { ShortfallRow } from '../../components/wallet/ShortfallRow';
import { UnsentDocuments } from '../../components/wallet/UnsentDocuments';
import { useMode } from '../../context/mode';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { useWallet } from '../../hooks/wallet/documents';
import { useUnsent } from '../../hooks/wallet/unsent';
import { describeCar } from '../../utils/rides';
import { asLent, isOwn, papersNaming, summariseVehicle } from '../../utils/wallet';

const GONE = {
  icon: 'car-off',
  title: 'Not one of your vehicles',
  hint: 'It has been removed, or belongs to a fleet that you do not drive for.',
};

const ONLY_SELF_COVERED = 'Only a driver whose own documents cover it can go online in it.';

function Heading({ wallet, vehicle, lends }) {
  const { plate, seats, fleetName, barredBy } = vehicle;
  const { label, icon, tone, shortfalls } = summariseVehicle(wallet, vehicle);
  return (
    <Card>
      <Masthead icon="car-side" title={plate}>
        <Text>{describeCar(vehicle)}</Text>
        <Text variant="meta">
          {[countOf(seats, 'seat'), fleetName].filter(Boolean).join(' · ')}
        </Text>
      </Masthead>
      {barredBy ? (
        <Banner tone="bad" icon="car-off" title={describeBar(barredBy)} message={barredBy.reason} />
      ) : (
        <Banner
          tone={tone}
          icon={icon}
          title={label}
          message={
            lends
              ? shortfalls.length > 0 && ONLY_SELF_COVERED
              : wallet.unverified && shortfalls[0].sentence
          }
        />
      )}
    </Card>
  );
}

function Requirements({ wallet, vehicle }) {
  return (
    <RowGroup>
      {Object.entries(coverIn(wallet, vehicle).runs).map(([type, run]) => {
        const last = run.at(-1);
        if (!last) return <ShortfallRow key={type} wallet={wallet} vehicle={vehicle} type={type} />;
        const until = last.expiryDate ? `Until ${spellDate(last.expiryDate)}` : 'No expiry';
        return (
          <Row
            key={type}
            icon="check"
            tone="good"
            title={DOCUMENT_TYPES[type].label}
            subtitle={isOwn(wallet, last) ? until : `${until} (the fleet’s)`}
          />
        );
      })}
    </RowGroup>
  );
}

/** A driver sees their own cover in the vehicle. Its operator sees what it gives any member. */
export function VehicleScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const open = useOpen();
  const canWrite = useCanWrite();
  const { mode } = useMode();
  const { query, wallet } = useWallet();
  const vehicle = findVehicle(wallet, vehicleId);
  const drafts = useUnsent(wallet);

  if (!vehicle || !query.data) {
    return (
      <Screen>
        <QueryState query={query}>{() => <EmptyState {...GONE} />}</QueryState>
      </Screen>
    );
  }

  const own = isOwn(wallet, vehicle);
  const lends = own && Boolean(vehicle.fleetId) && mode === 'fleet_operator';
  const judged = lends ? asLent(wallet, vehicle) : wallet;
  const add = () => open('AddDocument', { vehicleId });

  return (
    <Screen footer={<Button label="Add document" icon="plus" disabled={!canWrite} onPress={add} />}>
      <Heading wallet={judged} vehicle={vehicle} lends={lends} />
      <UnsentDocuments
        wallet={wallet}
        {...drafts}
        unsent={drafts.unsent.filter(({ values }) => values.vehicleId === vehicleId)}
      />
      {lends && (
        <Card>
          <PlateHolder vehicle={vehicle} />
        </Card>
      )}
      <Section title={lends ? 'What its drivers need for it' : 'What you need to drive it'}>
        <Requirements wallet={judged} vehicle={vehicle} />
      </Section>
      <FoldedSection
        title="The fleet’s documents"
        items={own ? [] : vehicle.documents}
        first={10}
        renderRow={(document) => <DocumentRow key={document.id} document={document} />}
      />
      <DocumentSections documents={papersNaming(wallet, vehicle)} />
      {own && <CorrectVehicleButton vehicle={vehicle} />}
      {own && <RemoveVehicleButton vehicle={vehicle} onRemoved={navigation.goBack} />}
    </Screen>
  );
}
