import { PRECISIONS } from '@storage/rules';
import * as is from '../../http/replies';

const point = { lat: is.number, lon: is.number, address: is.text };

const placeFields = {
  ...point,
  name: { ...is.text, description: 'Without its town, region and country' },
  precision: is.oneOf(PRECISIONS),
  radiusKm: { ...is.number, description: 'A circle of about this size holds all of the place' },
  currency: is.orNull(is.text),
};

const Place = is.defineReply('Place', placeFields);

export const FoundPlace = is.defineReply('FoundPlace', {
  ...placeFields,
  alternatives: { ...is.listOf(Place), description: 'Other places that fit the text as well' },
  districts: { ...is.listOf(Place), description: 'When only a large town was found' },
});

export const NetworkPlace = is.defineReply('NetworkPlace', {
  ...point,
  precision: is.oneOf(['network']),
});
