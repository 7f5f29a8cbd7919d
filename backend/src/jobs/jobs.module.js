import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { DueWorkService } from './due-work.service';

@Module({ imports: [BookingsModule], providers: [DueWorkService], exports: [DueWorkService] })
export class JobsModule {}
