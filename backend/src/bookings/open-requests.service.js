import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { findOpenRequestsBlocker } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { jsonRows } from '../database/json-rows';
import { conflict } from '../http/refusals';

const OPEN_REQUESTS = `
  SELECT coalesce(max("requestNumber"), 0) + 1 AS "requestNumber",
    ${jsonRows(`SELECT "listingId", "createdAt", "hostAcceptedAt" FROM "Booking"
                WHERE "tenantId" = $1 AND state = 'requested'`)} AS requests
  FROM "Booking" WHERE "tenantId" = $1 AND "requestNumber" IS NOT NULL`;

/** Keeps a tenant within the limits on open requests, also when several arrive at once. */
@Injectable()
@Dependencies(DatabaseService, ClockService, ConfigService)
export class OpenRequestsService {
  constructor(database, clock, config) {
    this.database = database;
    this.clock = clock;
    this.isLimited = config.get('RATE_LIMITS');
  }

  /**
   * `create(requestNumber)` stores the booking. The number is unique for the tenant, so a request
   * that was overtaken after counting fails to store, and counts again.
   */
  async withinLimits(tenantId, listingId, create) {
    if (!this.isLimited) return create(null);
    const [{ requestNumber, requests }] = await this.database.query(OPEN_REQUESTS, [tenantId]);
    const blocker = findOpenRequestsBlocker(requests, listingId, this.clock.now());
    if (blocker) throw conflict(blocker.code, blocker.message);
    try {
      return await create(requestNumber);
    } catch (error) {
      if (error.constraint !== 'booking_request_number') throw error;
      return this.withinLimits(tenantId, listingId, create);
    }
  }
}
