import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { optional, problem, required } from '@storage/rules';
import { SupportOnly } from '../http/access';
import { defineDto, ValidQuery } from '../http/input';
import { pageChecks } from '../http/paging';
import * as is from '../http/replies';
import { QUEUE_KINDS, SupportQueueService } from './support-queue.service';

const cursorCheck = required('Cursor', is.text, (value) =>
  /^[\dT:.-]+Z_\w+_[\da-f-]{36}$/.test(value)
    ? undefined
    : problem('invalid', 'Cursor must be the nextCursor of an earlier page'),
);

const QueuePageDto = defineDto('QueuePage', { ...pageChecks, cursor: optional(cursorCheck) });

const QueueEntry = is.defineReply('QueueEntry', {
  kind: is.oneOf(QUEUE_KINDS),
  id: { ...is.id, description: "The claim's, the user's or the booking's, by kind" },
  since: is.instant,
});

@ApiTags('Support')
@SupportOnly()
@Controller('support/queue')
@Dependencies(SupportQueueService)
export class SupportQueueController {
  constructor(queue) {
    this.queue = queue;
  }

  @Get()
  @is.Described('All that waits for support, oldest first', is.pageOf(QueueEntry))
  @Bind(ValidQuery(QueuePageDto))
  list(query) {
    return this.queue.list(query);
  }
}
