// Only an environment sees the worker's real process.
import '../../../scripts/test/exit-when-idle';

export { TestEnvironment as default } from 'jest-environment-node';
