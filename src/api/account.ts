import type {AxiosInstance} from 'axios';
import type {Schemas, Session} from '../types/entities';

export async function signUp(
  api: AxiosInstance,
  request: Schemas['SignUpRequest'],
) {
  return (await api.post<Session>('/auth/sign-up', request)).data;
}

export async function signIn(
  api: AxiosInstance,
  request: Schemas['SignInRequest'],
) {
  return (await api.post<Session>('/auth/sign-in', request)).data;
}
