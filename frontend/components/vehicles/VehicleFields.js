import { TextField } from '../ui';

export const BLANK_VEHICLE = { make: '', model: '', colour: '', plate: '', seats: '4' };

export const VehicleFields = ({ form, withPlate = true }) => (
  <>
    <TextField form={form} name="make" label="Make" placeholder="Toyota" autoCapitalize="words" />
    <TextField form={form} name="model" label="Model" placeholder="Prius" autoCapitalize="words" />
    <TextField form={form} name="colour" label="Colour" placeholder="Silver" />
    {withPlate && (
      <TextField
        form={form}
        name="plate"
        label="Plate"
        hint="A passenger sees it only once their ride is accepted."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    )}
    <TextField form={form} name="seats" label="Passenger seats" inputMode="numeric" />
  </>
);
