import {
  choiceCheck,
  idCheck,
  listCheck,
  MAX_MARKED_READ,
  optional,
  textCheck,
} from '@storage/rules';
import { defineDto } from '../../http/input';

export const ReadingDto = defineDto('Reading', {
  id: optional(idCheck('Notification')),
  ids: optional(listCheck('Notifications', idCheck('Notification'), { max: MAX_MARKED_READ })),
});

export const DeviceDto = defineDto('Device', {
  token: textCheck('Token', { max: 512 }),
  platform: optional(choiceCheck('Platform', ['ios', 'android', 'web'])),
});
