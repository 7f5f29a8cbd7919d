import { choiceCheck, idCheck, optional, textCheck } from '@storage/rules';
import { defineDto } from '../../http/input';

export const ReadingDto = defineDto('Reading', { id: optional(idCheck('Notification')) });

export const DeviceDto = defineDto('Device', {
  token: textCheck('Token', { max: 512 }),
  platform: optional(choiceCheck('Platform', ['ios', 'android', 'web'])),
});
