import {normalizeIP} from '@fastify/rate-limit';
import {MAX_UPLOAD_BYTES} from '@paperpin/protocol/sync_schema';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

function getToken(request) {
  return request.headers.authorization?.match(BEARER_PATTERN)?.[1] ?? '';
}

// One IPv6 client controls a whole /64, which normalizeIP maps to one address.
function getClientAddress(request) {
  return normalizeIP(request.ip);
}

/** A Fastify plugin. It requires @fastify/rate-limit. */
export async function registerRoutes(app, {accounts, notes, repository}) {
  app.decorateRequest('account', null);

  // onRequest hooks run before the body is read.
  async function authenticateRequest(request) {
    request.account = await accounts.authenticateToken(getToken(request));
  }
  const limitRequestRate = app.rateLimit();
  const authOptions = {onRequest: limitRequestRate};
  const sessionOptions = {onRequest: authenticateRequest};
  const deletionOptions = {onRequest: [limitRequestRate, authenticateRequest]};
  const uploadOptions = {...sessionOptions, bodyLimit: MAX_UPLOAD_BYTES};

  app.post('/auth/signup', authOptions, request =>
    accounts.signUp(request.body),
  );

  app.post('/auth/login', authOptions, request =>
    accounts.signIn(request.body, getClientAddress(request)),
  );

  app.post('/auth/reset', authOptions, async (request, reply) => {
    await accounts.requestPasswordReset(
      request.body,
      getClientAddress(request),
    );
    return reply.code(204).send();
  });

  app.post('/auth/reset/confirm', authOptions, request =>
    accounts.confirmPasswordReset(request.body, getClientAddress(request)),
  );

  // HTTP clients send a Content-Type even without a body, which Fastify's own
  // parsers refuse. The token would then stay valid.
  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', {parseAs: 'buffer'}, async () => null);
    scope.post('/auth/logout', sessionOptions, async (request, reply) => {
      await accounts.signOut(getToken(request));
      return reply.code(204).send();
    });
  });

  app.delete('/account', deletionOptions, async (request, reply) => {
    const {account, body} = request;
    await accounts.deleteAccount(account, body, getClientAddress(request));
    return reply.code(204).send();
  });

  app.get('/notes', sessionOptions, request =>
    notes.readChanges(request.account, request.query),
  );

  app.put('/notes', uploadOptions, request =>
    notes.uploadNotes(request.account, request.body),
  );

  app.put('/notes/:id', uploadOptions, async (request, reply) => {
    const {account, params, body} = request;
    const {note, isConflict} = await notes.uploadNote(account, params.id, body);
    return reply.code(isConflict ? 409 : 200).send({note});
  });

  app.get('/health', {logLevel: 'warn'}, async () => {
    await repository.checkHealth();
    return {status: 'ok'};
  });
}
