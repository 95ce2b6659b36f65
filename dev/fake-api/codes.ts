import type {Schemas} from '@/shared/api/apiTypes';

import {
  getTimestamp,
  type CodeAttempts,
  type FakeDatabase,
} from './FakeDatabase';
import {refuse, refuseField} from './refusals';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_MINUTES = 30;
const COOLDOWN_MS = 60_000;

export function checkCodeFormat(fieldName: string, code: string): void {
  if (!/^\d{6}$/.test(code)) {
    refuseField(fieldName, 'The code has 6 digits.');
  }
}

/** Checks a collection code or a rider code. */
export function verifyLockableCode(attempts: CodeAttempts, code: string): void {
  if (attempts.lockedUntil && attempts.lockedUntil > getTimestamp()) {
    refuse('code_locked');
  }
  if (code === attempts.code) {
    return;
  }
  if (++attempts.failedAttemptCount < MAX_ATTEMPT_COUNT) {
    refuseWrongCode(attempts.failedAttemptCount);
  }
  attempts.failedAttemptCount = 0;
  attempts.lockedUntil = getTimestamp(LOCK_MINUTES);
  refuse('code_locked');
}

/** The one-time codes of one purpose, by recipient. */
export class OneTimeCodes {
  private readonly entries = new Map<
    string,
    {code: string; sentAt: number; failedAttemptCount: number}
  >();

  constructor(
    private readonly database: FakeDatabase,
    private readonly purpose: string,
  ) {}

  sendCode(recipient: string): Schemas['CodeCooldown'] {
    let entry = this.entries.get(recipient);
    if (!entry || Date.now() - entry.sentAt >= COOLDOWN_MS) {
      const code = this.database.sendCode(
        recipient,
        `code to ${this.purpose}.`,
      );
      entry = {code, sentAt: Date.now(), failedAttemptCount: 0};
      this.entries.set(recipient, entry);
    }
    return {
      cooldownSeconds: Math.ceil(
        (entry.sentAt + COOLDOWN_MS - Date.now()) / 1000,
      ),
    };
  }

  verifyCode(recipient: string, code: string): void {
    checkCodeFormat('code', code);
    const entry = this.entries.get(recipient) ?? refuse('code_expired');
    if (entry.failedAttemptCount < MAX_ATTEMPT_COUNT && code === entry.code) {
      this.entries.delete(recipient);
    } else if (++entry.failedAttemptCount < MAX_ATTEMPT_COUNT) {
      refuseWrongCode(entry.failedAttemptCount);
    } else {
      refuse('too_many_attempts');
    }
  }
}

function refuseWrongCode(failedAttemptCount: number): never {
  const remainingCount = MAX_ATTEMPT_COUNT - failedAttemptCount;
  refuse('wrong_code', {
    message: `Wrong code. ${remainingCount} ${remainingCount === 1 ? 'try' : 'tries'} left.`,
  });
}
