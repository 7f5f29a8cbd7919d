import * as is from '../../http/replies';

export const Place = is.defineReply('Place', {
  lat: is.number,
  lon: is.number,
  address: is.text,
  precision: is.oneOf(['address', 'town', 'network']),
});
