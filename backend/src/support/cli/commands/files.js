import { writeFile } from 'node:fs/promises';
import { InvalidArgumentError } from 'commander';
import { printLine } from '../terminal';

// Only the name is used, so that the support token never goes to a host in a pasted link.
function storedNameIn(link) {
  const [, name] = link.trim().match(/(?:^|\/media\/)([0-9a-f]{32}\.[a-z0-9.]+)$/) ?? [];
  if (!name) throw new InvalidArgumentError('Give a link to a file, such as /media/….jpg');
  return name;
}

export function addFileCommands(program, api) {
  program
    .command('files')
    .description("get users' photos, videos and documents")
    .command('save')
    .description('save a private file, which a browser is not served')
    .argument('<link>', 'its link, as a claim or booking shows it', storedNameIn)
    .argument('[file]', 'a new file; by default the stored name')
    .action(async (name, file = name) => {
      await writeFile(file, await api.download(`/media/${name}`), { mode: 0o600, flag: 'wx' });
      printLine(`Saved ${file}. Delete it when you no longer need it.`);
    });
}
