import { useState } from 'react';
import {
  findNameViolation,
  normalizedNameSchema,
} from '../../domain/playerName';
import { isRefusal } from '../../domain/ranking';
import { playerNameStrings } from '../../localization/playerName';

export interface NameForm {
  name: string;
  /** Why the name was rejected, by the local rule or in the server's words. */
  nameError: string | null;
  status: 'editing' | 'submitting' | 'failed';
  changeName(name: string): void;
  submitName(): Promise<void>;
}

/** The state of the join and rename forms. `sendName` rejects as `RankingService` does. */
export function useNameForm(
  initialName: string | (() => string),
  sendName: (name: string) => Promise<void>,
): NameForm {
  const [name, setName] = useState(initialName);
  const [nameError, setNameError] = useState<string | null>(null);
  const [status, setStatus] = useState<NameForm['status']>('editing');

  function changeName(nextName: string): void {
    setName(nextName);
    setNameError(null);
  }

  async function submitName(): Promise<void> {
    const normalizedName = normalizedNameSchema.parse(name);
    const violation = findNameViolation(normalizedName);
    setNameError(violation && playerNameStrings[violation]);
    if (violation || status === 'submitting') {
      return;
    }
    setStatus('submitting');
    try {
      await sendName(normalizedName);
      setStatus('editing');
    } catch (error) {
      const isNameRejected = isRefusal(error, 'name_rejected');
      setNameError(isNameRejected ? error.message : null);
      setStatus(isNameRejected ? 'editing' : 'failed');
    }
  }

  return { name, nameError, status, changeName, submitName };
}
