// Which markers of a plan are drawn, and which of them show their value.
import { layOutMarkers } from '../markerLayout';

const CAMERA = { x: 0, y: 0, ptPerM: 10 };
const VIEW = { x: 0, y: 0, width: 300, height: 300 };

function createMarker(id, xM, isFailing = false) {
  return { id, xM, yM: 5, text: '−60', color: '#000000', isFailing };
}

function listLabelledIds(markers, latestId = undefined) {
  return layOutMarkers(markers, CAMERA, VIEW, latestId)
    .filter(({ labelWidthPt }) => labelWidthPt !== null)
    .map(({ id }) => id);
}

const MARKERS = [
  createMarker('a', 1),
  createMarker('b', 2),
  createMarker('c', 9),
];

test('a label is left out where it would cover another marker', () => {
  expect(listLabelledIds(MARKERS)).toEqual(['c']);
});

test('the latest marker shows its value in a crowd too', () => {
  expect(listLabelledIds(MARKERS, 'b')).toContain('b');
});

test('a marker that falls short is never hidden by one that does not', () => {
  const markers = [createMarker('failing', 1, true), createMarker('met', 1)];

  expect(layOutMarkers(markers, CAMERA, VIEW)).toMatchObject([
    { id: 'failing' },
  ]);
});

test('a marker outside the view is not drawn', () => {
  expect(layOutMarkers([createMarker('a', 31)], CAMERA, VIEW)).toEqual([]);
});
