import { textCheck } from '@storage/rules';
import { v7 as newId } from 'uuid';

export const agentCheck = textCheck('Agent', { max: 100 });

/** The SupportAction row to write in the same transaction as the change that it records. */
export const supportAction = ({ agent, action, subjectId, detail = {}, at }) => ({
  id: newId(),
  agent: agent.trim(),
  action,
  subjectId,
  detail,
  at,
});
