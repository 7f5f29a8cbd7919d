import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountDeletionModule } from './account-deletion/account-deletion.module';
import { AuthModule } from './auth/auth.module';
import { ClockModule } from './clock/clock.module';
import { DatabaseModule } from './database/database.module';
import { ConnectionDrain } from './http/connection-drain';
import { GeocodingModule } from './geocoding/geocoding.module';
import { EarningsModule } from './earnings/earnings.module';
import { HealthModule } from './health/health.module';
import { ChatModule } from './chat/chat.module';
import { ItemsModule } from './items/items.module';
import { ListingsModule } from './listings/listings.module';
import { LiveGateway } from './live/live.gateway';
import { MediaModule } from './media/media.module';
import { AuditModule } from './audit/audit.module';
import { BookingsModule } from './bookings/bookings.module';
import { ClaimsModule } from './claims/claims.module';
import { DocumentsModule } from './documents/documents.module';
import { JobsModule } from './jobs/jobs.module';
import { loadSettings } from './settings/settings';
import { UnknownOrdersModule } from './unknown-orders/unknown-orders.module';
import { UsersModule } from './users/users.module';
import { VerificationModule } from './verification/verification.module';
import { NotificationsModule } from './notifications/notifications.module';
import { ClientConfigModule } from './client-config/client-config.module';
import { RateLimitsModule } from './rate-limits/rate-limits.module';
import { ReceiptsModule } from './receipts/receipts.module';
import { SupportQueueModule } from './support-queue/support-queue.module';

@Module({
  imports: [
    ConfigModule.forRoot({
      isGlobal: true,
      load: [loadSettings],
      ignoreEnvFile: true,
      skipProcessEnv: true,
    }),
    ScheduleModule.forRoot(),
    DatabaseModule,
    ClockModule,
    // Routes are tried in this order, so the busiest come first.
    BookingsModule,
    ClaimsModule,
    HealthModule,
    AuthModule,
    RateLimitsModule,
    ReceiptsModule,
    ClientConfigModule,
    NotificationsModule,
    VerificationModule,
    UsersModule,
    AccountDeletionModule,
    EarningsModule,
    UnknownOrdersModule,
    DocumentsModule,
    JobsModule,
    AuditModule,
    SupportQueueModule,
    MediaModule,
    ListingsModule,
    GeocodingModule,
    ItemsModule,
    ChatModule,
  ],
  providers: [ConnectionDrain, LiveGateway],
})
export class AppModule {
  /** A server outside the sandbox never loads the sandbox's code. */
  static async forSettings({ SANDBOX }) {
    const imports = SANDBOX ? [(await import('./sandbox/sandbox.module')).SandboxModule] : [];
    return { module: AppModule, imports };
  }
}
