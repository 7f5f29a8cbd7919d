import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { DatabaseService } from '../database/database.service';
import { Public } from '../http/access';
import { Described, shape, text } from '../http/replies';

@ApiTags('Health')
@Public()
@Controller('health')
@Dependencies(DatabaseService)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @Described('Answers once the server and its database are ready', shape({ status: text }))
  async check() {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
