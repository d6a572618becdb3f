import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';

import {createAccountService} from '../accounts/account_service.js';
import {createRateLimitError} from '../accounts/attempt_limiter.js';
import {cryptography} from '../cryptography.js';
import {MINUTE_MS} from '../durations.js';
import {createMailQueue} from '../mail/mail_queue.js';
import {createResetMail} from '../mail/reset_mail.js';
import {createNoteService} from '../notes/note_service.js';
import {handleError, handleNotFound, logError} from './error_handler.js';
import {registerRoutes} from './routes.js';

const DEFAULT_BODY_LIMIT_BYTES = 8 * 1024;
const REQUEST_TIMEOUT_MS = MINUTE_MS;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

function scheduleCleanup(app, {repository, clock}) {
  const timer = setInterval(() => {
    repository
      .deleteExpiredRows(clock.now())
      .catch(error => logError(app.log, error, 'cleanup failed'));
  }, CLEANUP_INTERVAL_MS);
  app.addHook('preClose', async () => clearInterval(timer));
}

function addReplyHeaders(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (request, reply) => {
    // Keeps notes and tokens out of the phone's HTTP cache.
    reply.header('Cache-Control', 'no-store');
    if (isClosing) {
      // Otherwise close() waits for this connection's keep-alive timeout.
      reply.header('Connection', 'close');
    }
  });
}

/** Returns the Fastify app. Closing it also closes `repository`. */
export function createApp({
  repository,
  mailer,
  authRateLimit,
  trustedProxies = false,
  logger = false,
  clock = Date,
}) {
  const app = fastify({
    logger,
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  const mailQueue = createMailQueue(mailer, app.log);
  const dependencies = {
    repository,
    cryptography,
    clock,
    queueResetMail: fields => mailQueue.queueMail(createResetMail(fields)),
  };

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  addReplyHeaders(app);
  scheduleCleanup(app, dependencies);
  app.addHook('onClose', async () => {
    await Promise.all([mailQueue.flushMail(), repository.close()]);
  });

  app.register(rateLimit, {
    global: false,
    max: authRateLimit,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (request, {ttl}) => createRateLimitError(ttl),
  });
  app.register(registerRoutes, {
    accounts: createAccountService(dependencies),
    notes: createNoteService(dependencies),
    repository,
  });
  return app;
}
