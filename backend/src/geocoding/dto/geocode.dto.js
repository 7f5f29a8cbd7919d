import { geocodeChecks } from '@storage/rules';
import { defineDto } from '../../http/input';

export const GeocodeQueryDto = defineDto('GeocodeQuery', geocodeChecks);
