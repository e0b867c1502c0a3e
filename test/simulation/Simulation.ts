import { createSeededRandom, type SeededRandom } from '@dev/server/seededRandom';
import type { SyncRequest, SyncResponse } from '@domain/contracts/ledger';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/duration';
import {
  type PhoneAccount,
  type SendRequest,
  SimulatedPhone,
} from '@test/support/ledger/SimulatedPhone';
import { ApiError } from '@/api/errors/ApiError';
import { LedgerError } from '@/storage/ledger/LedgerError';
import { SavedChangeLog } from './SavedChangeLog';
import { USER_ACTIONS } from './userActions';

const PHONE_COUNT = 3;
const CLOCK_ERRORS_MS = [0, 3 * SECOND_MS, 10 * MINUTE_MS, 365 * DAY_MS].flatMap((errorMs) => [
  errorMs,
  -errorMs,
]);
const NETWORK_FAULTS = [
  'lostRequest',
  'lateRequest',
  'repeatedRequest',
  'lostResponse',
  'lateResponse',
];

/** Three phones of one account. Time advances only between steps, so a seed replays exactly. */
export class Simulation {
  readonly phones: SimulatedPhone[];
  readonly log = new SavedChangeLog();
  private readonly random: SeededRandom;
  private readonly lateDeliveries: (() => Promise<unknown>)[] = [];
  private lastCreatedId = '';
  private hasFaults = true;

  constructor(
    seed: number,
    account: PhoneAccount,
    private readonly time: { nowMs: number }
  ) {
    this.random = createSeededRandom(seed);
    this.phones = Array.from({ length: PHONE_COUNT }, () => {
      const phone = new SimulatedPhone(account);
      phone.createId = () => (this.lastCreatedId = this.random.nextId());
      phone.network = (request, deliverRequest) => this.transmitRequest(request, deliverRequest);
      this.setWrongClock(phone);
      return phone;
    });
  }

  async runSteps(stepCount: number): Promise<void> {
    for (let index = 0; index < stepCount; index++) {
      this.advanceTime();
      await this.runStep(this.random.pickItem(this.phones));
    }
  }

  /** Ends the faults, syncs, delivers what is still in transit, and syncs again. */
  async drainNetwork(): Promise<void> {
    this.hasFaults = false;
    for (const phone of this.phones) {
      phone.beforeWrite = null;
      if (phone.isKilled) await phone.restart();
      await this.syncPhone(phone);
    }
    for (const deliverRequest of this.lateDeliveries.splice(0)) await deliverRequest();
    for (const phone of this.phones) await this.syncPhone(phone);
    this.advanceTime();
  }

  private advanceTime(): void {
    this.time.nowMs += this.random.generateInteger(SECOND_MS, 30 * SECOND_MS);
  }

  private async runStep(phone: SimulatedPhone): Promise<unknown> {
    // While its response is late, a phone can only be written to.
    if (phone.ledger?.getStatus().isSyncing) return this.runUserAction(phone);
    if (phone.isKilled) await phone.restart();

    const percentile = this.random.generateInteger(1, 100);
    if (percentile <= 50) return this.runUserAction(phone);
    if (percentile <= 82) return this.syncPhone(phone);
    if (percentile <= 88) return this.deliverLateRequest();
    if (percentile <= 95) return this.scheduleKill(phone);
    if (percentile <= 99) return this.setWrongClock(phone);
    return this.signOut(phone);
  }

  private async runUserAction(phone: SimulatedPhone): Promise<void> {
    const { random, log } = this;
    try {
      await random.pickItem(USER_ACTIONS)({
        ledger: phone.ledger,
        phoneIndex: this.phones.indexOf(phone),
        random,
        log,
        getLastCreatedId: () => this.lastCreatedId,
      });
    } catch (error) {
      // After a sign-out, a queued entry is in the replica before its customer has been downloaded.
      const isCustomerMissing = error instanceof LedgerError && error.code === 'unknown_customer';
      if (!phone.isKilled && !isCustomerMissing) throw error;
    }
  }

  private async syncPhone(phone: SimulatedPhone): Promise<void> {
    if ((await phone.ledger.syncNow()) || phone.isKilled) return;
    const { syncErrorCode } = phone.ledger.getStatus();
    if (syncErrorCode !== 'network_error') throw new Error(`Sync failed with ${syncErrorCode}`);
  }

  private async deliverLateRequest(): Promise<void> {
    const index = this.random.generateInteger(0, this.lateDeliveries.length - 1);
    await this.lateDeliveries.splice(index, 1)[0]?.();
  }

  private scheduleKill(phone: SimulatedPhone): void {
    let remainingWriteCount = this.random.generateInteger(0, 3);
    phone.beforeWrite = () => {
      if (remainingWriteCount-- > 0) return;
      phone.beforeWrite = null;
      phone.kill();
      throw new Error('The app was killed');
    };
  }

  private setWrongClock(phone: SimulatedPhone): void {
    const errorMs = this.random.pickItem(CLOCK_ERRORS_MS);
    phone.getDeviceTime = () => this.time.nowMs + errorMs;
  }

  private async signOut(phone: SimulatedPhone): Promise<void> {
    phone.beforeWrite = null;
    await phone.signOut();
  }

  private async transmitRequest(
    request: SyncRequest,
    sendRequest: SendRequest
  ): Promise<SyncResponse> {
    const deliverRequest = () => {
      this.advanceTime();
      this.log.recordArrival(request, this.time.nowMs);
      return sendRequest(request);
    };
    const isFaulty = this.hasFaults && this.random.nextBoolean(0.5);
    const fault = isFaulty ? this.random.pickItem(NETWORK_FAULTS) : null;

    if (fault === 'lateRequest' || fault === 'repeatedRequest')
      this.lateDeliveries.push(deliverRequest);
    if (fault === 'lostRequest' || fault === 'lateRequest') throw new ApiError('network_error');
    // The phone then gets the response to the second delivery, and a third arrives later.
    if (fault === 'repeatedRequest') await deliverRequest();

    const response = await deliverRequest();
    if (fault === 'lostResponse') throw new ApiError('network_error');
    if (fault === 'lateResponse') await this.runSteps(this.random.generateInteger(2, 8));
    return response;
  }
}
