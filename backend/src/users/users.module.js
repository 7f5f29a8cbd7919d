import { Module } from '@nestjs/common';
import { SupportUsersController } from './support-users.controller';
import { SupportUsersService } from './support-users.service';
import { UsersController } from './users.controller';
import { UsersService } from './users.service';

@Module({
  controllers: [UsersController, SupportUsersController],
  providers: [UsersService, SupportUsersService],
})
export class UsersModule {}
