import { Dependencies, Injectable } from '@nestjs/common';
import { isAbsent } from '@storage/rules';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { badFields, notFound } from '../http/refusals';
import { MediaService } from '../media/media.service';
import { presentOwnUser, presentRating, WITH_CARD } from './user.presenter';

// Merged in SQL, so that two switches flipped at once don't undo each other.
const MERGE_NOTIFICATION_SETTINGS = `
  UPDATE "User" SET "notificationSettings" = "notificationSettings" || jsonb_strip_nulls($2)
  WHERE id = $1`;

@Injectable()
@Dependencies(DatabaseService, MediaService)
export class UsersService {
  constructor(database, media) {
    this.database = database;
    this.prisma = database.prisma;
    this.media = media;
  }

  async profileOf(id) {
    return presentOwnUser(await this.prisma.user.findUnique({ where: { id }, ...WITH_CARD }));
  }

  async changeProfile(id, { displayName, photoUrl, roles, notificationSettings }) {
    if (!isAbsent(photoUrl)) {
      const found = await this.media.findOwnershipProblem(id, [photoUrl]);
      if (found) throw badFields({ photoUrl: found });
    }
    await this.prisma.user.updateMany({
      where: { id, status: { not: 'deleted' } },
      data: { displayName: displayName?.trim(), photoUrl, roles: roles && [...new Set(roles)] },
    });
    if (notificationSettings) {
      await this.database.query(MERGE_NOTIFICATION_SETTINGS, [id, notificationSettings]);
    }
    return this.profileOf(id);
  }

  async ratingsOf(id, query) {
    if (!(await this.prisma.user.count({ where: { id, status: { not: 'deleted' } } }))) {
      throw notFound('User');
    }
    const ratings = await this.prisma.rating.findMany({
      ...newestFirst(query, { toUserId: id }),
      include: { fromUser: true },
    });
    return toPage(ratings, query, presentRating);
  }
}
