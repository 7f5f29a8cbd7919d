import { Dependencies, Injectable } from '@nestjs/common';
import { findDeletionBlocker, releaseBookingsOf } from '../bookings/booking-closure';
import { closeClaimsOf, countOpenClaims } from '../claims/claim-closure';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { deleteListingsOf } from '../listings/listing-erasure';
import { MediaService } from '../media/media.service';
import {
  OPEN_SUM_KINDS,
  openSumsOf,
  unpaidRentOf,
  wakeBookingsWithOpen,
} from '../payments/open-sums';
import { announceBlocked } from '../users/blocked-users';
import { lockUser } from '../users/lock-user';

// The payout account stays: the host may still be owed rent that arrives late.
const anonymous = (id) => ({
  status: 'deleted',
  authId: `deleted|${id}`,
  email: null,
  emailConfirmed: false,
  passwordHash: null,
  displayName: 'Deleted user',
  photoUrl: null,
  roles: [],
  idStatus: 'none',
  paymentCustomerId: null,
  notificationSettings: {},
});

const PERSONAL_TABLES = ['card', 'device', 'mail', 'mailedLink', 'notification', 'idCheck'];

/** Stops all tries on the user's cards, and lets support reach them while a sum is open. */
async function leaveMoneyToSupport(tx, userId, now) {
  const bookingIds = await wakeBookingsWithOpen(tx, userId, OPEN_SUM_KINDS, now);
  await tx.payment.updateMany({
    where: { ...unpaidRentOf(bookingIds), booking: { tenantId: userId } },
    data: { retryAt: null },
  });
  const { status, displayName, email } = await lockUser(tx, userId);
  // Read again: one may have been settled before its booking was locked.
  if (status === 'deleted' || (await openSumsOf(tx, userId)).length === 0) return;
  await tx.keptContact.create({ data: { userId, displayName, email } });
}

@Injectable()
@Dependencies(DatabaseService, MediaService, ClockService)
export class AccountDeletionService {
  constructor(database, media, clock) {
    this.prisma = database.prisma;
    this.media = media;
    this.clock = clock;
  }

  async warningFor(userId) {
    const [blocker = null, sums, openClaims] = await Promise.all(
      [findDeletionBlocker, openSumsOf, countOpenClaims].map((find) => find(this.prisma, userId)),
    );
    return { blocker, sums, openClaims };
  }

  /** The row stays, nameless, for the payment records and the other side's evidence. */
  async deleteAccount(userId) {
    const now = this.clock.now();
    await this.prisma.$transaction(async (tx) => {
      await releaseBookingsOf(tx, userId, now);
      await closeClaimsOf(tx, userId, now);
      await leaveMoneyToSupport(tx, userId, now);
      await tx.user.update({ where: { id: userId }, data: anonymous(userId) });
      await deleteListingsOf(tx, userId);
      await tx.item.deleteMany({ where: { ownerId: userId } });
      for (const table of PERSONAL_TABLES) await tx[table].deleteMany({ where: { userId } });
      await announceBlocked(tx, userId);
    });
    await this.media.removeUnreferenced(userId);
  }
}
