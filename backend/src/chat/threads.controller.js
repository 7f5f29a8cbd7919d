import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import { Described, pageOf } from '../http/replies';
import { NewThreadDto } from './dto/chat.dto';
import { Message, Thread } from './dto/chat.reply';
import { MessagesService } from './messages.service';
import { ThreadsService } from './threads.service';

@ApiTags('Chat')
@Controller('threads')
@Dependencies(ThreadsService, MessagesService)
export class ThreadsController {
  constructor(threads, messages) {
    this.threads = threads;
    this.messages = messages;
  }

  @Post()
  @Described('Open the one thread of a listing and tenant', Thread)
  @Bind(CurrentUser(), ValidBody(NewThreadDto))
  open(user, body) {
    return this.threads.open(user, body);
  }

  @Get()
  @Described('List your threads', pageOf(Thread))
  @Bind(CurrentUser(), ValidQuery(PageQuery))
  list(user, query) {
    return this.threads.list(user, query);
  }

  @Get(':id')
  @Described('A thread', Thread)
  @Bind(CurrentUser(), IdParam())
  get(user, id) {
    return this.threads.get(user, id);
  }

  @Get(':id/messages')
  @Described("List a thread's messages, newest first", pageOf(Message))
  @Bind(CurrentUser(), IdParam(), ValidQuery(PageQuery))
  listMessages(user, id, query) {
    return this.messages.list(user, id, query);
  }
}
