export { PriceFooter } from './PriceFooter';
export { Screen } from './Screen';
export { TabScreen } from './TabScreen';
