import type { Coordinates } from '@/types/geo';

import { foldCell } from './cells';

const AXES = {
  lat: { maxDegrees: 90, positiveMarks: ['', '+', 'n'], negativeMarks: ['-', '()', 's', '-s'] },
  lng: { maxDegrees: 180, positiveMarks: ['', '+', 'e'], negativeMarks: ['-', '()', 'w', '-w'] },
};

const MAX_COORDINATE_LENGTH = 40;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE_PATTERN = new RegExp(
  `^([-+(nsew]?) ?(${NUMBER}(?:e[+-]?\\d+)?)(?: (${NUMBER}))?(?: (${NUMBER}))? ?([-)nsew]?)$`,
);
const PAIR_SEPARATORS = [';', '/', ', ', ',', ' '];

/** Reads `-86.2003`, `-86,2003`, `(86.2003)`, `W 86 12.018` or `86°12'01"W`. */
export function parseCoordinate(cell: string, axis: keyof Coordinates): number | undefined {
  if (cell.length > MAX_COORDINATE_LENGTH) {
    return undefined;
  }
  const match = ANGLE_PATTERN.exec(foldCell(cell.replace(/[°º˚'"′″’”\s]+/g, ' ')).trim());
  if (!match) {
    return undefined;
  }
  const [, prefix = '', degreesText, minutesText, secondsText, suffix = ''] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = [degreesText, minutesText, secondsText].map(
    (text = '0') => Number(text.replace(',', '.')),
  );
  const { maxDegrees, positiveMarks, negativeMarks } = AXES[axis];
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const hasValidParts =
    minutes < 60 && seconds < 60 && (minutesText === undefined || Number.isInteger(degrees));
  if (!hasValidParts || magnitude > maxDegrees) {
    return undefined;
  }
  if (negativeMarks.includes(prefix + suffix)) {
    return -magnitude;
  }
  return positiveMarks.includes(prefix + suffix) ? magnitude : undefined;
}

/** Reads a latitude and a longitude from one cell: `34.42, -86.2` or `34°25'N 86°12'W`. */
export function parseCoordinatePair(cell: string): Coordinates | undefined {
  const text = cell.replace(/^(\d.*[NS]) (?=\d)|^([NS][^,]*) (?=[EW])/, '$1$2;');
  const separator = PAIR_SEPARATORS.find((candidate) => text.split(candidate).length === 2);
  // `34,42` is one number with a decimal comma.
  if (separator === undefined || /^-?\d+,\d+$/.test(text)) {
    return undefined;
  }
  const [latText = '', lngText = ''] = text.split(separator);
  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
