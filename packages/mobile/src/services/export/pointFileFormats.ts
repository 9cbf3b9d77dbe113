// Turns points into the text of a GeoJSON (RFC 7946) or KML 2.2 file.
import { union } from 'd3-array';
import escapeHtml from 'escape-html';

import type { Survey } from '../../models/survey';
import {
  listPointColors,
  PROPERTY_TYPES,
  type PointFeature,
} from './pointFeatures';

export type PointFileFormat = 'geojson' | 'kml';

/** A file is the header, the points joined by `separator`, and `footer`. */
export interface PointFormatter {
  formatHeader(title: string, surveys: Survey[]): string;
  formatPoint(feature: PointFeature): string;
  separator: string;
  footer: string;
}

const KML_SCHEMA_ID = 'point';
/** A white dot from Google Earth's standard icons, which a style can tint. */
const KML_ICON_URL =
  'https://maps.google.com/mapfiles/kml/shapes/shaded_dot.png';
/** XML 1.0 cannot hold these characters, even as references. */
const NON_XML_PATTERN =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string): string {
  return escapeHtml(text.replace(NON_XML_PATTERN, '\uFFFD'));
}

function getStyleId(color: string): string {
  return `color${color.slice(1)}`;
}

function formatKmlStyle(color: string): string {
  const [red, green, blue] = [1, 3, 5].map(index =>
    color.slice(index, index + 2)
  );
  return `<Style id="${getStyleId(color)}"><IconStyle><color>ff${blue}${green}${red}</color><scale>0.6</scale><Icon><href>${KML_ICON_URL}</href></Icon></IconStyle><BalloonStyle><text>$[description]</text></BalloonStyle></Style>`;
}

function formatKmlHeader(title: string, surveys: Survey[]): string {
  const fields = Object.entries(PROPERTY_TYPES).map(
    ([name, type]) => `<SimpleField name="${name}" type="${type}"/>`
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    `<name>${escapeXml(title)}</name>`,
    ...Array.from(union(surveys.flatMap(listPointColors)), formatKmlStyle),
    `<Schema name="${KML_SCHEMA_ID}" id="${KML_SCHEMA_ID}">${fields.join('')}</Schema>`,
    '',
  ].join('\n');
}

/** Viewers read a balloon as HTML, so it holds none of the user's text. */
function formatDescription({ time, properties }: PointFeature): string {
  const { value, unit } = properties;
  const quantity = value === null ? '' : `, ${value} ${unit}`;
  return `${properties.class}${quantity}, ${time}`;
}

/** A reading has no name, because a viewer would draw it beside every dot. */
function formatPlacemark(feature: PointFeature): string {
  const { lat, lon, label, time, color, properties } = feature;
  let data = '';
  for (const [key, value] of Object.entries(properties)) {
    if (value !== null && value !== undefined) {
      const text = typeof value === 'string' ? escapeXml(value) : value;
      data += `<SimpleData name="${key}">${text}</SimpleData>`;
    }
  }
  const name = label === null ? '' : `<name>${escapeXml(label)}</name>`;
  return `<Placemark>${name}<description>${formatDescription(feature)}</description><TimeStamp><when>${time}</when></TimeStamp><styleUrl>#${getStyleId(color)}</styleUrl><ExtendedData><SchemaData schemaUrl="#${KML_SCHEMA_ID}">${data}</SchemaData></ExtendedData><Point><coordinates>${lon},${lat}</coordinates></Point></Placemark>`;
}

export const POINT_FORMATTERS: Record<PointFileFormat, PointFormatter> = {
  geojson: {
    formatHeader: title =>
      `{"type":"FeatureCollection","name":${JSON.stringify(title)},"features":[\n`,
    formatPoint: ({ lat, lon, color, properties }) =>
      JSON.stringify({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        // Web viewers colour a point by this property of the simplestyle spec.
        properties: { 'marker-color': color, ...properties },
      }),
    separator: ',\n',
    footer: '\n]}\n',
  },
  kml: {
    formatHeader: formatKmlHeader,
    formatPoint: formatPlacemark,
    separator: '\n',
    footer: '\n</Document></kml>\n',
  },
};
