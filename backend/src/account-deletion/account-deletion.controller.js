import { Bind, Controller, Delete, Dependencies, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import * as is from '../http/replies';
import { OPEN_SUM_KINDS } from '../payments/open-sums';
import { AccountDeletionService } from './account-deletion.service';

const DeletionWarning = is.defineReply('DeletionWarning', {
  blocker: is.orNull(is.shape({ code: is.text, message: is.text })),
  sums: is.listOf(
    is.shape({
      kind: { ...is.oneOf(OPEN_SUM_KINDS), description: 'You owe rent, and are owed the others' },
      bookingId: is.id,
      listingTitle: is.text,
      amount: is.amount,
      currency: is.text,
    }),
  ),
  openClaims: { ...is.count, description: 'Undecided or under appeal' },
});

@ApiTags('Users')
@Controller('me')
@Dependencies(AccountDeletionService)
export class AccountDeletionController {
  constructor(deletion) {
    this.deletion = deletion;
  }

  @Get('deletion')
  @is.Described('What deleting your account would leave open', DeletionWarning)
  @Bind(CurrentUser())
  warn(user) {
    return this.deletion.warningFor(user.id);
  }

  @Delete()
  @is.Described('Delete your account, unless a booking is running', is.Nothing)
  @Bind(CurrentUser())
  async deleteAccount(user) {
    await this.deletion.deleteAccount(user.id);
    return {};
  }
}
