import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { NotificationMailer } from './notification-mailer';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';

@Module({
  imports: [MailModule],
  controllers: [NotificationsController],
  providers: [NotificationsService, NotificationMailer],
  exports: [NotificationMailer],
})
export class NotificationsModule {}
