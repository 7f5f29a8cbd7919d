import { Injectable } from '@nestjs/common';

/** Business time. It is real time unless the sandbox has moved it forward. */
@Injectable()
export class ClockService {
  offsetMs = 0;
  stoppedAt = null;

  now() {
    return new Date(this.stoppedAt ?? Date.now() + this.offsetMs);
  }

  stopAt(epochMs) {
    this.stoppedAt = epochMs;
    this.offsetMs = epochMs - Date.now();
  }

  resume() {
    this.offsetMs = this.now() - Date.now();
    this.stoppedAt = null;
  }
}
