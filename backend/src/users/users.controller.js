import { Bind, Controller, Delete, Dependencies, Get, Patch } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import { Described, Nothing, pageOf } from '../http/replies';
import { AccountDeletionService } from './account-deletion.service';
import { ProfileChangesDto } from './dto/user.dto';
import { Rating, User } from './dto/user.reply';
import { UsersService } from './users.service';

@ApiTags('Users')
@Controller()
@Dependencies(UsersService, AccountDeletionService)
export class UsersController {
  constructor(users, deletion) {
    this.users = users;
    this.deletion = deletion;
  }

  @Get('me')
  @Described('Your account', User)
  @Bind(CurrentUser())
  showProfile(user) {
    return this.users.profileOf(user.id);
  }

  @Patch('me')
  @Described('Change your profile', User)
  @Bind(CurrentUser(), ValidBody(ProfileChangesDto))
  changeProfile(user, changes) {
    return this.users.changeProfile(user.id, changes);
  }

  @Delete('me')
  @Described('Delete your account, unless a booking is running', Nothing)
  @Bind(CurrentUser())
  async deleteAccount(user) {
    await this.deletion.deleteAccount(user.id);
    return {};
  }

  @Get('users/:id/ratings')
  @Described('List the ratings that a user has received', pageOf(Rating))
  @Bind(IdParam(), ValidQuery(PageQuery))
  listRatings(id, query) {
    return this.users.ratingsOf(id, query);
  }
}
