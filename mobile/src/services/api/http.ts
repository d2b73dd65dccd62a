import { HOUSEHOLD_HEADER, NO_HOUSEHOLD, PROTOCOL, PROTOCOL_HEADER } from '@family-ledger/core';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { RequestError, toRequestError } from './request-error';

const TIMEOUT_MS = 15_000;

export type Send = <Answer = void>(request: AxiosRequestConfig) => Promise<Answer>;

export const createHttp = (baseURL: string): AxiosInstance =>
  axios.create({ baseURL, timeout: TIMEOUT_MS, headers: { [PROTOCOL_HEADER]: PROTOCOL } });

/** Sends without credentials. Resolves with the answer's body, or rejects with a RequestError. */
export const sendThrough =
  (http: AxiosInstance): Send =>
  async <Answer>(request: AxiosRequestConfig) => {
    const { status, data } = await http.request<Answer>(request).catch((error: unknown) => {
      throw toRequestError(error);
    });
    if (status !== 204 && typeof data !== 'object') throw new RequestError(status, 'unavailable');
    return data;
  };

/** Says which household each request is for. The backend refuses it if its sender is in another by then. */
export const namingHousehold =
  (send: Send, householdId: string | null): Send =>
  (request) =>
    send({ ...request, headers: { ...request.headers, [HOUSEHOLD_HEADER]: householdId ?? NO_HOUSEHOLD } });
