import {sessionSchema} from '@paperpin/protocol/auth_schema';
import {
  notePageSchema,
  uploadReplySchema,
} from '@paperpin/protocol/sync_schema';
import axios from 'axios';

import {SECOND_MS} from '../utils/durations';
import {SyncApiError} from './SyncApiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Every method rejects with a SyncApiError. */
export function createSyncApi(baseUrl) {
  const client = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});

  async function sendRequest({token, ...config}) {
    const headers = token ? {Authorization: `Bearer ${token}`} : {};
    try {
      const response = await client.request({...config, headers});
      return response.data;
    } catch ({message, response}) {
      // The axios error is not kept as a cause: it holds the token and the body.
      throw new SyncApiError(`${config.method} ${config.url}: ${message}`, {
        status: response?.status,
        body: response?.data,
      });
    }
  }

  async function requestJson(replySchema, config) {
    const {data, error} = replySchema.safeParse(await sendRequest(config));
    if (error) {
      throw new SyncApiError(`${config.method} ${config.url}: invalid reply`);
    }
    return data;
  }

  function requestSession(url, data) {
    return requestJson(sessionSchema, {method: 'POST', url, data});
  }

  return {
    signUp({email, password}) {
      return requestSession('/auth/signup', {email, password});
    },

    signIn({email, password}) {
      return requestSession('/auth/login', {email, password});
    },

    async requestPasswordReset({email, language}) {
      const data = {email, language};
      await sendRequest({method: 'POST', url: '/auth/reset', data});
    },

    confirmPasswordReset({email, code, password}) {
      return requestSession('/auth/reset/confirm', {email, code, password});
    },

    async signOut(token) {
      await sendRequest({method: 'POST', url: '/auth/logout', token});
    },

    async deleteAccount(token, password) {
      const data = {password};
      await sendRequest({method: 'DELETE', url: '/account', token, data});
    },

    /** Resolves to `{notes, syncVersion, syncEpoch, hasMore}`. */
    fetchNotes(token, since) {
      const config = {method: 'GET', url: '/notes', token, params: {since}};
      return requestJson(notePageSchema, config);
    },

    /** Resolves to `{results}`, each `{id, syncVersion}` or `{id, conflict}`. */
    uploadNotes(token, notes) {
      const config = {method: 'PUT', url: '/notes', token, data: {notes}};
      return requestJson(uploadReplySchema, config);
    },
  };
}
