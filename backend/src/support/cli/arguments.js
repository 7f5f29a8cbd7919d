import { isUuid } from '@storage/rules';
import { Argument, InvalidArgumentError, Option } from 'commander';

function parseId(text) {
  if (!isUuid(text.trim())) throw new InvalidArgumentError('It must be a UUID.');
  return text.trim();
}

function parseCount(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a number above 0.');
  return Number(text);
}

export const idArgument = (of) => new Argument('<id>', `the ${of}'s id`).argParser(parseId);

export const agentOption = () =>
  new Option('--agent <name>', 'your name, for the log').env('SUPPORT_AGENT').makeOptionMandatory();

export const limitOption = () =>
  new Option('--limit <count>', 'the most to show').argParser(parseCount).default(50);
