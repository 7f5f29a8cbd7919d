import {
  choiceCheck,
  ID_STATUSES,
  optional,
  profileChecks,
  SETTABLE_USER_STATUSES,
  textCheck,
} from '@storage/rules';
import { defineDto } from '../../http/input';
import { pageChecks } from '../../http/paging';
import { agentCheck } from '../../support/support-log';

const statusChecks = {
  status: optional(choiceCheck('Status', SETTABLE_USER_STATUSES)),
  idStatus: optional(choiceCheck('ID status', ID_STATUSES)),
};

export const ProfileChangesDto = defineDto('ProfileChanges', profileChecks, { partial: true });

export const UserDecisionDto = defineDto('UserDecision', { agent: agentCheck, ...statusChecks });

export const UserSearchDto = defineDto('UserSearch', {
  ...pageChecks,
  ...statusChecks,
  email: optional(textCheck('Email', { max: 254 })),
});
