import { useState } from 'react';
import { useAppContext } from '@/hooks/useAppContext';

interface RequestState {
  status: 'idle' | 'sending' | 'sent' | 'failed';
  error?: unknown;
}

interface CodeRequest extends RequestState {
  /** Resolves to whether the code was mailed. */
  send(email: string): Promise<boolean>;
  reset(): void;
}

export function useCodeRequest(): CodeRequest {
  const { sessionManager } = useAppContext();
  const [state, setState] = useState<RequestState>({ status: 'idle' });

  async function sendCode(email: string): Promise<boolean> {
    setState({ status: 'sending' });
    try {
      await sessionManager.requestCode(email);
      setState({ status: 'sent' });
      return true;
    } catch (error) {
      setState({ status: 'failed', error });
      return false;
    }
  }

  return { ...state, send: sendCode, reset: () => setState({ status: 'idle' }) };
}
