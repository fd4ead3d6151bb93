import * as fc from 'fast-check';
import { areaOf, fitView, fromRegion, scaleOf, shift, toRegion, toScreen, ZOOMS } from './camera';
import { declutter, fareSideOf } from './declutter';

const area = areaOf({ width: 390, height: 700 }, { top: 60, bottom: 240 });
const view = { lat: 51.5, lng: 0, zoom: 14 };

test('fitted points are on screen and clear of the overlays and buttons', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const points = fc.array(fc.record({ lat: between(35, 65), lng: between(-10, 30) }), {
    minLength: 1,
  });
  const property = fc.property(points, (frame) => {
    const fitted = fitView(frame, { ...area, corner: { width: 120, height: 66 } });
    return frame
      .map((point) => toScreen(point, fitted, area))
      .every(({ x, y }) => x > 40 && x < 350 && y > 100 && y < 440 && (x < 260 || y < 375));
  });
  fc.assert(property, { seed: 1 });
});

test('one point is centred at street zoom, even when overlays cover the whole map', () => {
  const covered = areaOf({ width: 320, height: 300 }, { bottom: 400 });
  expect(fitView([view], covered)).toEqual({
    lat: expect.closeTo(51.5),
    lng: 0,
    zoom: ZOOMS.street,
  });
});

test('a view survives the trip through a native region', () => {
  expect(fromRegion(toRegion(view, area), area)).toEqual({ ...view, zoom: expect.closeTo(14) });
});

test('panning past the date line keeps the longitude in range', () => {
  expect(shift({ lat: 0, lng: 170, zoom: 0 }, 64, 0).lng).toBeCloseTo(-100);
});

test("the scale bar shows a round distance in the user's units", () => {
  // At this latitude and zoom a point is 5.94 m.
  expect(scaleOf(view, 'km')).toEqual({ text: '500 m', width: expect.closeTo(84.2, 0) });
  expect(scaleOf({ ...view, zoom: 11 }, 'mi').text).toBe('2 mi');
});

test('a fare moves out of the way of a pin, or hides between two', () => {
  const sideWithPins = (...downs) =>
    fareSideOf(
      view,
      downs.map((down) => shift(view, 0, down)),
      view,
      area,
    );
  expect([sideWithPins(200), sideWithPins(-10), sideWithPins(-10, 50)]).toEqual([
    'above',
    'below',
    undefined,
  ]);
});

test('labels give way to marks, the route, overlays and earlier labels', () => {
  const at = (name, right, down) => ({ name, ...shift(view, right, down) });
  const labels = [
    at('Under a pin', 0, 0),
    at('First', -100, -100),
    at('Second', -90, -95),
    at('On the route', 70, 60),
    at('Covered', 0, 260),
    at('Clear', -100, 100),
  ];
  const obstacles = { marks: [view], route: [view, shift(view, 150, 150)] };
  expect(declutter(labels, obstacles, view, area).map(({ name }) => name)).toEqual([
    'First',
    'Clear',
  ]);
});
