// Desaturated base maps without points of interest, so that only the data has
// strong colour. Google draws labels above polygons, and their outline in the
// land's colour keeps them legible on any heat cell.
import type { MapStyleElement } from 'react-native-maps';

type MapPalette = Record<
  | 'land'
  | 'building'
  | 'park'
  | 'water'
  | 'road'
  | 'highway'
  | 'outline'
  | 'label',
  string
>;

function createColorRule(
  featureType: string,
  elementType: string,
  color: string
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createMapStyle(palette: MapPalette): MapStyleElement[] {
  const hiddenStylers = [{ visibility: 'off' }];
  return [
    createColorRule('all', 'geometry.fill', palette.land),
    createColorRule('all', 'geometry.stroke', palette.outline),
    createColorRule('all', 'labels.text.fill', palette.label),
    createColorRule('all', 'labels.text.stroke', palette.land),
    createColorRule('landscape.man_made', 'geometry.fill', palette.building),
    createColorRule('poi.park', 'geometry.fill', palette.park),
    createColorRule('road', 'geometry.fill', palette.road),
    createColorRule('road.highway', 'geometry.fill', palette.highway),
    createColorRule('transit.line', 'geometry', palette.outline),
    createColorRule('water', 'geometry', palette.water),
    { elementType: 'labels.icon', stylers: hiddenStylers },
    { featureType: 'poi', elementType: 'labels', stylers: hiddenStylers },
    { featureType: 'transit', elementType: 'labels', stylers: hiddenStylers },
  ];
}

export const MAP_STYLES = {
  light: createMapStyle({
    land: '#F1F2F4',
    building: '#ECEDF0',
    park: '#E2E9E2',
    water: '#D0DAE3',
    road: '#FFFFFF',
    highway: '#FAFAFB',
    outline: '#D8DADF',
    label: '#3A3A3E',
  }),
  dark: createMapStyle({
    land: '#202124',
    building: '#252629',
    park: '#222925',
    water: '#14181E',
    road: '#393A3F',
    highway: '#47484E',
    outline: '#303136',
    label: '#DCDCE0',
  }),
};
