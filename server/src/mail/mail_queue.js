import {setImmediate} from 'node:timers/promises';

/**
 * Sends mail after the current reply, so that neither the duration nor the
 * failure of a delivery reveals that an account exists.
 */
export function createMailQueue(mailer, logger) {
  const pendingDeliveries = new Set();

  async function deliverMail(mail) {
    await setImmediate();
    try {
      await mailer.sendMail(mail);
    } catch ({code, responseCode}) {
      // The error's message can quote the recipient.
      logger.error({code, responseCode}, 'mail delivery failed');
    }
  }

  return {
    queueMail(mail) {
      const delivery = deliverMail(mail);
      pendingDeliveries.add(delivery);
      delivery.then(() => pendingDeliveries.delete(delivery));
    },

    async flushMail() {
      await Promise.all(pendingDeliveries);
    },
  };
}
