export { isMapAvailable } from './MapSurface';
export * from './markers';
export * from './PlaceMap';
