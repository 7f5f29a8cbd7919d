import { Dependencies, Injectable } from '@nestjs/common';
import { normalizeEmail, problem } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { badFields, notFound } from '../http/refusals';
import { supportAction } from '../support/support-log';
import { recordIdStatus } from './id-decision';
import { announceBlocked } from './blocked-users';
import { lockUserForSupport } from './lock-user';
import { presentUserForSupport } from './user.presenter';

@Injectable()
@Dependencies(DatabaseService, ClockService)
export class SupportUsersService {
  constructor(database, clock) {
    this.prisma = database.prisma;
    this.clock = clock;
  }

  /** A deleted user keeps their name and email here, for as long as a sum is open. */
  async search(query) {
    const { status, idStatus } = query;
    const byEmail = query.email && (await this.whereEmailIs(normalizeEmail(query.email)));
    const users = await this.prisma.user.findMany(
      newestFirst(query, { status, idStatus, ...byEmail }),
    );
    const kept = await this.prisma.keptContact.findMany({
      where: { userId: { in: users.map(({ id }) => id) } },
    });
    return toPage(users, query, (user) =>
      presentUserForSupport({ ...user, ...kept.find(({ userId }) => userId === user.id) }),
    );
  }

  async whereEmailIs(email) {
    const kept = await this.prisma.keptContact.findMany({ where: { email } });
    return { OR: [{ email }, { id: { in: kept.map(({ userId }) => userId) } }] };
  }

  async documentOf(userId) {
    const check = await this.prisma.idCheck.findUnique({ where: { userId } });
    if (!check?.document) throw notFound('Document');
    return check.document;
  }

  decide(id, { agent, status, idStatus }) {
    if (!status && !idStatus) {
      throw badFields({ status: problem('required', 'Give a status or an ID status') });
    }
    const at = this.clock.now();
    return this.prisma.$transaction(async (tx) => {
      await lockUserForSupport(tx, id);
      if (status) await tx.user.update({ where: { id }, data: { status } });
      if (status === 'suspended') await announceBlocked(tx, id);
      if (idStatus) await recordIdStatus(tx, id, idStatus, at);
      const detail = { status, idStatus };
      await tx.supportAction.create({
        data: supportAction({ agent, action: 'user_updated', subjectId: id, detail, at }),
      });
      return presentUserForSupport(await tx.user.findUnique({ where: { id } }));
    });
  }
}
