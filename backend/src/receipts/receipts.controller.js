import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { choiceCheck } from '@storage/rules';
import { CurrentUser } from '../http/access';
import { commandKeyCheck, defineDto, ValidQuery } from '../http/input';
import * as is from '../http/replies';
import { RECEIPT_KINDS, ReceiptsService } from './receipts.service';

const ReceiptQuery = defineDto('ReceiptQuery', {
  kind: choiceCheck('Kind', RECEIPT_KINDS),
  key: commandKeyCheck,
});
const Receipt = is.shape({ id: is.orNull(is.id) });

@ApiTags('Receipts')
@Controller('receipts')
@Dependencies(ReceiptsService)
export class ReceiptsController {
  constructor(receipts) {
    this.receipts = receipts;
  }

  @Get()
  @is.Described('What your call with this Idempotency-Key made or changed, or null', Receipt)
  @Bind(CurrentUser(), ValidQuery(ReceiptQuery))
  async find(user, query) {
    return { id: (await this.receipts.find(user, query))?.subjectId ?? null };
  }
}
