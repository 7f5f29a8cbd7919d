import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { ClaimsModule } from '../claims/claims.module';
import { DocumentRenderer } from './document.renderer';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';

@Module({
  imports: [BookingsModule, ClaimsModule],
  controllers: [DocumentsController],
  providers: [DocumentRenderer, DocumentsService],
})
export class DocumentsModule {}
