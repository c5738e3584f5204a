import type { Language } from '@carpool/common';
import { Injectable, Logger } from '@nestjs/common';
import { AppConfig } from '../core/config.ts';

/** `unknown`: the gateway may have sent it. */
export type SendOutcome = 'sent' | 'refused' | 'unknown';

// One SMS segment holds 160 GSM characters, or 70 of any other kind.
const TEXTS: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your Shared Ride code. Don't share it with anyone.`,
  ar: (code) => `كود الدخول لمشوار مشترك: ${code}\nالكود سري وممنوع مشاركته.`,
};

const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];
const GATEWAY_TIMEOUT = 504;

/** Hands a code to the operator's SMS gateway, or in local mode to the terminal. */
@Injectable()
export class CodeSender {
  private readonly logger = new Logger('SmsGateway');

  constructor(private readonly config: AppConfig) {}

  async send(
    to: string,
    code: string,
    language: Language,
  ): Promise<SendOutcome> {
    const delivery = this.config.codeDelivery;
    if (delivery.kind !== 'webhook') {
      console.log(
        `Sign-in code for the number ending ${to.slice(-4)}: ${code}`,
      );
      return 'sent';
    }
    try {
      const { ok, status, body } = await fetch(delivery.url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(delivery.token && { Authorization: `Bearer ${delivery.token}` }),
        },
        body: JSON.stringify({ to, text: TEXTS[language](code) }),
        // Following one would turn the POST into a GET, and report success.
        redirect: 'manual',
        signal: AbortSignal.timeout(delivery.timeoutMs),
      });
      await body?.cancel();
      if (ok) return 'sent';
      this.logFailure(`HTTP_${status}`);
      return status === GATEWAY_TIMEOUT ? 'unknown' : 'refused';
    } catch (error) {
      const { name, cause } = error as Error & { cause?: { code?: string } };
      const reason = cause?.code ?? name;
      this.logFailure(reason);
      return NEVER_CONNECTED.includes(reason) ? 'refused' : 'unknown';
    }
  }

  private logFailure(code: string): void {
    this.logger.error({
      message: 'The SMS gateway did not take a message',
      code,
    });
  }
}
