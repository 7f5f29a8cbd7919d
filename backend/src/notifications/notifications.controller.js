import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import { Described, pageOf } from '../http/replies';
import { DeviceDto, ReadingDto } from './dto/notification.dto';
import { Device, MarkedRead, Notification, Unread } from './dto/notification.reply';
import { NotificationsService } from './notifications.service';

@ApiTags('Notifications')
@Controller()
@Dependencies(NotificationsService)
export class NotificationsController {
  constructor(notifications) {
    this.notifications = notifications;
  }

  @Get('notifications')
  @Described('List your notifications', pageOf(Notification))
  @Bind(CurrentUser(), ValidQuery(PageQuery))
  list(user, query) {
    return this.notifications.list(user.id, query);
  }

  @Get('notifications/unread')
  @Described('Count your unread notifications, and name the threads with unread messages', Unread)
  @Bind(CurrentUser())
  countUnread(user) {
    return this.notifications.countUnread(user.id);
  }

  @Post('notifications/read')
  @Described('Mark `id` or `ids` as read, or with neither all but those of messages', MarkedRead)
  @HttpCode(200)
  @Bind(CurrentUser(), ValidBody(ReadingDto))
  markRead(user, { id, ids }) {
    return this.notifications.markRead(user.id, id ? [id, ...(ids ?? [])] : ids);
  }

  @Post('devices')
  @Described("Store this device's push token", Device)
  @Bind(CurrentUser(), ValidBody(DeviceDto))
  registerDevice(user, device) {
    return this.notifications.registerDevice(user.id, device);
  }
}
