import { TestEnvironment } from 'jest-environment-node';
import '../../../scripts/test/exit-when-idle';
import { borrowServer } from './server';

/** Jest loads modules afresh for each test file, but this one once, so a server can outlive a file. */
export default class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.borrowWorkersServer = borrowServer;
  }
}
