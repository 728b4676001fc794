import { getSoundBank } from '../data/soundBanks';
import type { BankId, KeyDirection } from '../domain/soundBank';
import type { AudioService } from '../services/audio';
import type { SampleBuffer } from '../services/audioContext';

export type DecodedBank = Record<KeyDirection, readonly SampleBuffer[]>;

export interface BankCache {
  /** Returns undefined until `loadBank(bankId)` has resolved. */
  getBank(bankId: BankId): DecodedBank | undefined;
  /** Decodes a bank once. After a rejection, the next call decodes again. */
  loadBank(bankId: BankId): Promise<DecodedBank>;
}

/** Nothing is evicted: all banks together decode to about 10 MB. */
export function createBankCache(audio: AudioService): BankCache {
  const banks = new Map<BankId, DecodedBank>();
  const requests = new Map<BankId, Promise<DecodedBank>>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function decodeAssets(assets: readonly number[]): Promise<SampleBuffer[]> {
    return Promise.all(assets.map(asset => audio.decodeAsset(asset)));
  }

  async function decodeBank(bankId: BankId): Promise<DecodedBank> {
    const { pressSamples, releaseSamples } = getSoundBank(bankId);
    const [press, release] = await Promise.all([
      decodeAssets(pressSamples),
      decodeAssets(releaseSamples),
    ]);
    const bank = { press, release };
    banks.set(bankId, bank);
    return bank;
  }

  /** Decodes one bank at a time. Starting the nine banks of Play together would block the JS thread. */
  function enqueueBank(bankId: BankId): Promise<DecodedBank> {
    const request = queueTail.then(() => decodeBank(bankId));
    queueTail = request.catch(() => requests.delete(bankId));
    requests.set(bankId, request);
    return request;
  }

  return {
    getBank: bankId => banks.get(bankId),
    loadBank: bankId => requests.get(bankId) ?? enqueueBank(bankId),
  };
}
