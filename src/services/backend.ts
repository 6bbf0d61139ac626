import {
  currentWeatherSchema,
  errorReplySchema,
  hourlyWeatherSchema,
  imageReplySchema,
  pullReplySchema,
  pushReplySchema,
  roughPosition,
  signInReplySchema,
  type Change,
  type CurrentWeather,
  type HourlyWeather,
  type ImageReply,
  type Position,
  type PullReply,
  type PushReply,
  type SignInReply,
  type SprayCard,
} from '@mistmark/domain';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

const TIMEOUTS_MS = { brief: 15_000, rows: 90_000, photo: 240_000 };

export interface Backend {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<SignInReply>;
  signOut(): Promise<void>;
  push(changes: Change[]): Promise<PushReply>;
  pull(since: string | null): Promise<PullReply>;
  uploadPhoto(card: SprayCard, photo: Blob): Promise<ImageReply>;
  downloadPhoto(card: SprayCard): Promise<ArrayBuffer>;
  currentWeather(position: Position): Promise<CurrentWeather>;
  hourlyWeather(position: Position): Promise<HourlyWeather>;
}

interface BackendOptions {
  baseURL: string;
  token?: string;
  /** Called when the server no longer accepts the token. */
  onRefused?(): void;
}

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** What went wrong with a call, in a grower's words. */
export function describeFailure(error: unknown): string {
  if (isAxiosError(error) && !error.response) return 'The server could not be reached.';
  const reply = errorReplySchema.safeParse(isAxiosError(error) && error.response?.data);
  if (reply.success) return reply.data.message;
  if ((statusOf(error) ?? 0) >= 500) return 'The server is not answering properly.';
  return 'The reply was not from Mistmark. This network may need you to log in to it.';
}

/** Every reply is checked against its schema, so a captive portal's 200 is a failure. */
export function createBackend({ baseURL, token, onRefused }: BackendOptions): Backend {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUTS_MS.brief,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (statusOf(error) === 401) onRefused?.();
    throw error;
  });

  const call = async <Reply>(
    schema: z.ZodType<Reply>,
    request: AxiosRequestConfig,
  ): Promise<Reply> => schema.parse((await http.request(request)).data);
  const postForNoContent = async (url: string, data: object): Promise<void> =>
    void (await http.post(url, data, { validateStatus: (status) => status === 204 }));
  const near = (position: Position): object => {
    const { latitude, longitude } = roughPosition(position);
    return { lat: latitude, lon: longitude };
  };
  const photoOf = ({ id, photoId }: SprayCard): AxiosRequestConfig => ({
    url: `/cards/${id}/image`,
    params: { photoId },
    timeout: TIMEOUTS_MS.photo,
  });

  return {
    requestCode: (email) => postForNoContent('/auth/code', { email }),
    signIn: (email, code) =>
      call(signInReplySchema, { method: 'POST', url: '/auth/sign-in', data: { email, code } }),
    signOut: () => postForNoContent('/auth/sign-out', {}),
    push: (changes) =>
      call(pushReplySchema, {
        method: 'POST',
        url: '/sync/push',
        data: { changes },
        timeout: TIMEOUTS_MS.rows,
      }),
    pull: (since) =>
      call(pullReplySchema, { url: '/sync/pull', params: { since }, timeout: TIMEOUTS_MS.rows }),
    uploadPhoto(card, photo) {
      const data = new FormData();
      data.append('image', photo);
      return call(imageReplySchema, {
        ...photoOf(card),
        method: 'PUT',
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
      });
    },
    async downloadPhoto(card) {
      const { data, headers } = await http.request<ArrayBuffer>({
        ...photoOf(card),
        responseType: 'arraybuffer',
      });
      if (!String(headers['content-type']).startsWith('image/'))
        throw new Error('The reply is no photo');
      return data;
    },
    currentWeather: (position) =>
      call(currentWeatherSchema, { url: '/weather', params: near(position) }),
    hourlyWeather: (position) =>
      call(hourlyWeatherSchema, { url: '/weather/hourly', params: near(position) }),
  };
}
