import type { Clock } from '../../src/gateways/clock.js';
import type { Mail, Mailer } from '../../src/gateways/mailer.js';

/** Follows the system clock until `setNow` fixes it. */
export class FakeClock implements Clock {
  private fixedTime: Date | undefined;

  getNow(): Date {
    return this.fixedTime ?? new Date();
  }

  setNow(time: string | Date): void {
    this.fixedTime = new Date(time);
  }

  advanceMinutes(minuteCount: number): void {
    this.setNow(new Date(this.getNow().getTime() + minuteCount * 60_000));
  }

  reset(): void {
    this.fixedTime = undefined;
  }
}

export class FakeMailer implements Mailer {
  isAvailable = true;
  private sentMails: Mail[] = [];

  async sendMail(mail: Mail): Promise<void> {
    if (!this.isAvailable) throw new Error('The fake SMTP server is unavailable.');
    this.sentMails.push(mail);
  }

  listMailsTo(address: string): Mail[] {
    return this.sentMails.filter((mail) => mail.to === address);
  }

  reset(): void {
    this.isAvailable = true;
    this.sentMails = [];
  }
}
