import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { toMs } from '@storage/rules';
import AsyncLock from 'async-lock';
import { logger } from '../logging/logger';

export const SWEEP_MS = 1000;

/** Runs what falls due in business time. Each job runs by itself, so a slow one delays no other. */
@Injectable()
export class DueWorkService {
  jobs = [];
  running = new Map();
  lock = new AsyncLock();
  closing = new AbortController();

  /**
   * `nextDueAt(target)` gives the job's earliest instant, or null. `run(closingSignal)` must do or
   * put off all that is due. What is due lives in the database, where other processes see it too.
   */
  addJob(job) {
    this.jobs.push(job);
  }

  @Interval(SWEEP_MS)
  sweep() {
    if (this.lock.isBusy() || this.closing.signal.aborted) return;
    for (const job of this.jobs.filter((each) => !this.running.has(each))) {
      const run = job
        .run(this.closing.signal)
        .catch((err) => logger.error({ err }, 'The sweep failed'))
        .finally(() => this.running.delete(job));
      this.running.set(job, run);
    }
  }

  /** Runs `work` while the sweep stands still. */
  exclusively(work) {
    return this.lock.acquire('sweep', () => Promise.all(this.running.values()).then(work));
  }

  /** Has `stopClockAt` stop at each deadline up to `instant`, so that all runs at its own time. */
  async runUntil(instant, stopClockAt) {
    const { signal } = this.closing;
    while (!signal.aborted) {
      const instants = await Promise.all(this.jobs.map((job) => job.nextDueAt(instant)));
      const times = instants.map((dueAt) => (dueAt ? toMs(dueAt) : Infinity));
      const earliest = Math.min(...times);
      if (earliest > instant) break;
      await stopClockAt(earliest);
      await this.jobs[times.indexOf(earliest)].run(signal);
    }
    await stopClockAt(instant);
  }

  /** Lets the work in hand finish before the database closes. */
  onModuleDestroy() {
    this.closing.abort();
    return this.exclusively(() => {});
  }
}
