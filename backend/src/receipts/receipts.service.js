import { hash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import AsyncLock from 'async-lock';
import { configure } from 'safe-stable-stringify';
import { DatabaseService } from '../database/database.service';
import { Refusal } from '../http/refusals';

/** What a command can make or change. A key is unique within its sender and its kind. */
export const RECEIPT_KINDS = ['listing', 'booking', 'claim'];

// No valid request is nearly this deep, and an unchecked one may nest without end.
const stringify = configure({ maximumDepth: 16 });

// Stored receipts hold these hashes, so the form can't change.
function hashOf(request) {
  const fields = Object.keys(request).sort();
  return hash('sha256', stringify([fields, fields.map((field) => request[field])]));
}

/** Carries out a command once for each Idempotency-Key. */
@Injectable()
@Dependencies(DatabaseService)
export class ReceiptsService {
  // A repeat waits for the first call, so as not to answer while its charge is still under way.
  queues = new AsyncLock({ maxPending: Infinity });

  constructor(database) {
    this.database = database;
  }

  /**
   * `run(receipt)` saves the receipt together with its change. A repeat fails on the receipt's key,
   * or on a rule that the first one used up, so the earlier receipt is looked for only then.
   * `replay(subjectId)` answers a repeat. `storedAs()` is the request's form in older receipts.
   */
  async once(sender, command) {
    if (!sender.commandKey) return command.run();
    const name = `${sender.id} ${sender.commandKey}`;
    return this.queues.acquire(name, () => this.runOrReplay(sender, command));
  }

  async runOrReplay(sender, { kind, request, storedAs = () => request, run, replay }) {
    const key = sender.commandKey;
    const receipt = { senderId: sender.id, kind, key, requestHash: hashOf(request) };
    try {
      return await run(receipt);
    } catch (error) {
      const earlier = await this.find(sender, { kind, key });
      if (!earlier) throw error;
      const { subjectId: id, requestHash } = earlier;
      if ([receipt.requestHash, hashOf(storedAs())].includes(requestHash)) return replay(id);
      const message = 'This was already sent with other details';
      throw new Refusal(409, 'idempotency_key_reused', message, { id });
    }
  }

  async find(sender, { kind, key }) {
    const [receipt] = await this.database.query(
      `SELECT "subjectId", "requestHash" FROM "Receipt" WHERE ("senderId", kind, key) = ($1, $2, $3)`,
      [sender.id, kind, key],
    );
    return receipt;
  }
}
