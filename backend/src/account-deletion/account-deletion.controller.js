import { Bind, Controller, Delete, Dependencies } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { Described, Nothing } from '../http/replies';
import { AccountDeletionService } from './account-deletion.service';

@ApiTags('Users')
@Controller('me')
@Dependencies(AccountDeletionService)
export class AccountDeletionController {
  constructor(deletion) {
    this.deletion = deletion;
  }

  @Delete()
  @Described('Delete your account, unless a booking is running', Nothing)
  @Bind(CurrentUser())
  async deleteAccount(user) {
    await this.deletion.deleteAccount(user.id);
    return {};
  }
}
