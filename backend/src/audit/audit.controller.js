import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { DatabaseService } from '../database/database.service';
import { SupportOnly } from '../http/access';
import { Described } from '../http/replies';
import { AuditReport } from './dto/audit.reply';
import { INVARIANTS, UNANSWERED_TRANSFERS } from './invariants';

const MAX_IDS_SHOWN = 20;

@ApiTags('Support')
@SupportOnly()
@Controller('support/audit')
@Dependencies(DatabaseService)
export class AuditController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @Described('Check the invariants of area, money and coverage', AuditReport)
  async audit() {
    const checks = [];
    for (const [invariant, query] of Object.entries(INVARIANTS)) {
      const rows = await this.database.query(`${query} LIMIT ${MAX_IDS_SHOWN}`);
      checks.push({ invariant, brokenBy: rows.map(({ id }) => id) });
    }
    const [{ count: unansweredTransfers }] = await this.database.query(UNANSWERED_TRANSFERS);
    return {
      ok: checks.every(({ brokenBy }) => brokenBy.length === 0),
      checks,
      unansweredTransfers,
    };
  }
}
