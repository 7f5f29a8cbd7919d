import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { normalizeEmail } from '@storage/rules';
import bcrypt from 'bcrypt';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { conflict, unauthorized } from '../http/refusals';

const BCRYPT_COST = 10;

// Keyboards differ in how they encode an accent.
const canonical = (password) => password.normalize('NFC');

@Injectable()
@Dependencies(DatabaseService, ClockService)
export class PasswordService {
  // Compared when no account matches, so that an unknown email takes as long as a known one.
  decoyHash = bcrypt.hash(randomUUID(), BCRYPT_COST);

  constructor(database, clock) {
    this.prisma = database.prisma;
    this.clock = clock;
  }

  /** Returns the new user. */
  async register({ email, password }) {
    const [user] = await this.prisma.user.createManyAndReturn({
      data: {
        authId: `password|${randomUUID()}`,
        email: normalizeEmail(email),
        passwordHash: await bcrypt.hash(canonical(password), BCRYPT_COST),
        createdAt: this.clock.now(),
      },
      skipDuplicates: true,
    });
    if (!user) throw conflict('email_taken', 'This email has an account already. Sign in instead');
    return user;
  }

  /** Returns the user whose email and password these are. */
  async identify({ email, password }) {
    const user = await this.prisma.user.findUnique({ where: { email: normalizeEmail(email) } });
    const hash = user?.passwordHash ?? (await this.decoyHash);
    if (await bcrypt.compare(canonical(password), hash)) return user;
    throw unauthorized('wrong_credentials', 'The email or the password is wrong');
  }
}
