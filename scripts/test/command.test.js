const { spawnSync } = require('node:child_process');

const COMMAND = require.resolve('../../bin/storage-marketplace');

const runNode = (...args) => spawnSync(process.execPath, args, { encoding: 'utf8' });

test.each([[['--help']], [['serve', '--help']]])('%j prints the usage', (args) => {
  const { status, stdout } = runNode(COMMAND, ...args);
  expect(status).toBe(0);
  expect(stdout).toMatch(/^Usage: storage-marketplace/);
});

test.each([[['sevre']], [['serve', '--port', '80']]])('%j is refused by name', (args) => {
  const { status, stderr } = runNode(COMMAND, ...args);
  expect(status).toBe(1);
  expect(stderr).toContain(`Unknown command "${args.join(' ')}"`);
});

test("a Node that can't require ES modules is told which version it needs", () => {
  const { status, stderr } = runNode('--no-experimental-require-module', COMMAND);
  expect(status).toBe(1);
  expect(stderr).toContain('Node 20.19 or newer');
});
