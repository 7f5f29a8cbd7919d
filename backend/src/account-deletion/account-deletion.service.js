import { Dependencies, Injectable } from '@nestjs/common';
import { releaseBookingsOf } from '../bookings/booking-closure';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { deleteListingsOf } from '../listings/listing-erasure';
import { MediaService } from '../media/media.service';
import { announceBlocked } from '../users/blocked-users';

// The payout account stays: the host may still be owed rent that arrives late.
const anonymous = (id) => ({
  status: 'deleted',
  authId: `deleted|${id}`,
  email: null,
  passwordHash: null,
  displayName: 'Deleted user',
  photoUrl: null,
  roles: [],
  idStatus: 'none',
  paymentCustomerId: null,
  notificationSettings: {},
});

@Injectable()
@Dependencies(DatabaseService, MediaService, ClockService)
export class AccountDeletionService {
  constructor(database, media, clock) {
    this.prisma = database.prisma;
    this.media = media;
    this.clock = clock;
  }

  /** The row stays, nameless, for the payment records and the other side's evidence. */
  async deleteAccount(userId) {
    await this.prisma.$transaction(async (tx) => {
      await releaseBookingsOf(tx, userId, this.clock.now());
      await tx.user.update({ where: { id: userId }, data: anonymous(userId) });
      await deleteListingsOf(tx, userId);
      await tx.item.deleteMany({ where: { ownerId: userId } });
      for (const table of [tx.card, tx.device, tx.refreshToken, tx.notification, tx.idCheck]) {
        await table.deleteMany({ where: { userId } });
      }
      await announceBlocked(tx, userId);
    });
    await this.media.removeUnreferenced(userId);
  }
}
