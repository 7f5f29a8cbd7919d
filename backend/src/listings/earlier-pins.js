import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { Gazetteer } from '../places/gazetteer';

/** Finishes a migration: only the town data tells whether a pin of version 0.1 is a town's centre. */
@Injectable()
@Dependencies(DatabaseService, Gazetteer)
export class EarlierPins {
  constructor(database, gazetteer) {
    this.database = database;
    this.gazetteer = gazetteer;
  }

  async onApplicationBootstrap() {
    const pins = await this.database.query(
      'SELECT id, lat, lon FROM "Listing" WHERE "isPinApproximate" IS NULL',
    );
    if (pins.length === 0) return;
    const centres = pins.filter((pin) => this.gazetteer.isCentreOfLargeTown(pin));
    await this.database.query(
      'UPDATE "Listing" SET "isPinApproximate" = (id = ANY ($1)) WHERE "isPinApproximate" IS NULL',
      [centres.map(({ id }) => id)],
    );
  }
}
