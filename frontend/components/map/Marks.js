// Each mark is drawn in a box whose centre is the place that it marks.
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, size, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LAYERS, PIN_BOX } from './mapStyle';
import { useGlide } from './useGlide';

const ME_BOX = { width: 40, height: 40 };
const CAR_BOX = { width: size.touch, height: size.touch };
const FARE_CAR_BOX = { width: 96, height: 88 };
const PIN_NAMES = { pickup: 'Pickup', dropoff: 'Drop-off' };

const OnCarMove = createContext(null);

const carName = (car) => (car.label ? `Car, ${car.label}` : 'Car');

export function Pin({ tone }) {
  return (
    <View accessible role="img" aria-label={PIN_NAMES[tone]} style={styles.pin}>
      <View style={[styles.pinHead, { backgroundColor: colors[tone] }]}>
        <View style={tone === 'pickup' ? styles.roundEye : styles.squareEye} />
      </View>
      <View style={styles.pinStem} />
    </View>
  );
}

export function Car({ Anchor, car, onPress }) {
  const point = useGlide(car);
  const { label, labelSide, selected = false } = car;
  const isPassedOver = Boolean(onPress) && !selected;
  const onMove = use(OnCarMove);
  const tellOfMove = useEffectEvent(() => onMove?.());
  useEffect(() => {
    tellOfMove();
  }, [car.lat, car.lng]);

  const press = onPress && (() => onPress(car.id));
  const Target = press ? Touchable : View;
  const behaviour = press
    ? { onPress: press, 'aria-pressed': selected }
    : { accessible: true, role: 'img' };
  return (
    <Anchor
      point={point}
      box={label ? FARE_CAR_BOX : CAR_BOX}
      layer={selected ? LAYERS.selectedCar : LAYERS.car}
      name={carName(car)}
      look={`${label} ${labelSide} ${selected}`}
      onPress={press}
    >
      <Target
        aria-label={carName(car)}
        style={[styles.car, press && styles.tappable]}
        {...behaviour}
      >
        <View
          style={[styles.disc, selected && styles.selectedDisc, isPassedOver && styles.quietDisc]}
        >
          <Icon name="car" size={selected ? 20 : 16} color={isPassedOver ? 'ink' : 'onInk'} />
        </View>
        {labelSide ? (
          <View style={[styles.fareSlot, styles[labelSide]]}>
            <View style={[styles.fare, selected && styles.selectedFare]}>
              <Text
                variant="meta"
                color={selected ? 'onInk' : 'ink'}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.fareText}
              >
                {label}
              </Text>
            </View>
          </View>
        ) : null}
      </Target>
    </Anchor>
  );
}

/** The pins, the user and the cars. Each kind of map brings the `Anchor` that places a box on it. */
export function Marks({ Anchor, scene }) {
  return (
    <>
      {scene.me && (
        <Anchor point={scene.me} box={ME_BOX} layer={LAYERS.me} name="Your location">
          <View accessible role="img" aria-label="Your location" style={styles.me}>
            <View style={styles.halo} />
            <View style={styles.meDot} />
          </View>
        </Anchor>
      )}
      {Object.entries(PIN_NAMES).map(
        ([tone, name]) =>
          scene[tone] && (
            <Anchor key={tone} point={scene[tone]} box={PIN_BOX} layer={LAYERS.pin} name={name}>
              <Pin tone={tone} />
            </Anchor>
          ),
      )}
      {scene.cars.map((car) => (
        <Car key={car.id} Anchor={Anchor} car={car} onPress={scene.onCarPress} />
      ))}
      <OnCarMove value={scene.onCarMove}>{scene.movingMark?.(Anchor)}</OnCarMove>
    </>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const circle = (width) => ({ width, height: width, borderRadius: radius.pill, ...centred });
const outlined = { borderWidth: 3, borderColor: colors.card, ...shadows.floating };

const styles = StyleSheet.create({
  pin: { ...PIN_BOX, alignItems: 'center' },
  pinHead: { ...circle(30), ...outlined },
  roundEye: { ...circle(9), backgroundColor: colors.card },
  squareEye: { width: 8, height: 8, borderRadius: 1, backgroundColor: colors.card },
  pinStem: {
    width: 3,
    height: PIN_BOX.height / 2 - 30,
    borderRadius: 2,
    backgroundColor: colors.ink,
  },
  me: { ...ME_BOX, ...centred },
  halo: {
    ...circle(ME_BOX.width),
    position: 'absolute',
    backgroundColor: colors.route,
    opacity: 0.16,
  },
  meDot: { ...circle(20), ...outlined, backgroundColor: colors.route },
  car: { ...CAR_BOX, ...centred },
  tappable: { pointerEvents: 'auto' },
  disc: { ...circle(32), ...outlined, borderWidth: 2, backgroundColor: colors.ink },
  quietDisc: { ...circle(26), backgroundColor: colors.card },
  selectedDisc: { ...circle(40), borderWidth: 3 },
  fareSlot: {
    position: 'absolute',
    left: (CAR_BOX.width - FARE_CAR_BOX.width) / 2,
    width: FARE_CAR_BOX.width,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  above: { bottom: CAR_BOX.height - 2 },
  below: { top: CAR_BOX.height - 2 },
  fare: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  selectedFare: { backgroundColor: colors.ink },
  fareText: { fontWeight: '700' },
});
