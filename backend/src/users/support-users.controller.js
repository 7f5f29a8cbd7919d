import { Bind, Controller, Dependencies, Get, Header, Patch, StreamableFile } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SupportOnly } from '../http/access';
import { IdParam, ValidBody, ValidQuery } from '../http/input';
import { Described, pageOf } from '../http/replies';
import { UserDecisionDto, UserSearchDto } from './dto/user.dto';
import { UserForSupport } from './dto/user.reply';
import { SupportUsersService } from './support-users.service';

@ApiTags('Support')
@SupportOnly()
@Controller('support/users')
@Dependencies(SupportUsersService)
export class SupportUsersController {
  constructor(users) {
    this.users = users;
  }

  @Get()
  @Described('Find users', pageOf(UserForSupport))
  @Bind(ValidQuery(UserSearchDto))
  search(query) {
    return this.users.search(query);
  }

  @Get(':id/document')
  @Described('The JPEG of an ID document that waits for a decision')
  @Header('Cache-Control', 'no-store')
  @Bind(IdParam())
  async showDocument(id) {
    return new StreamableFile(await this.users.documentOf(id), { type: 'image/jpeg' });
  }

  @Patch(':id')
  @Described('Suspend or restore a user, or decide their ID check', UserForSupport)
  @Bind(IdParam(), ValidBody(UserDecisionDto))
  decide(id, decision) {
    return this.users.decide(id, decision);
  }
}
