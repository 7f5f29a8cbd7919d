import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import { Described, pageOf } from '../http/replies';
import { ProfileChangesDto } from './dto/user.dto';
import { Rating, User } from './dto/user.reply';
import { UsersService } from './users.service';

@ApiTags('Users')
@Controller()
@Dependencies(UsersService)
export class UsersController {
  constructor(users) {
    this.users = users;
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

  @Get('users/:id/ratings')
  @Described('List the ratings that a user has received', pageOf(Rating))
  @Bind(IdParam(), ValidQuery(PageQuery))
  listRatings(id, query) {
    return this.users.ratingsOf(id, query);
  }
}
