import { Module } from '@nestjs/common';
import { ThrottlerStorageService } from '@nestjs/throttler';
import { ChatRooms } from './chat-rooms';
import { ChatGateway } from './chat.gateway';
import { MessagesService } from './messages.service';
import { ThreadsController } from './threads.controller';
import { ThreadsService } from './threads.service';

@Module({
  controllers: [ThreadsController],
  providers: [ThreadsService, MessagesService, ChatRooms, ChatGateway, ThrottlerStorageService],
})
export class ChatModule {}
