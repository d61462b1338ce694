import type {AxiosInstance} from 'axios';
import type {Profile, Schemas, Session} from '../types/entities';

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

export async function refreshSession(api: AxiosInstance) {
  return (await api.post<Session>('/auth/refresh')).data;
}

export async function changePassword(
  api: AxiosInstance,
  request: Schemas['ChangePasswordRequest'],
) {
  return (await api.post<Session>('/auth/change-password', request)).data;
}

export async function requestPasswordReset(api: AxiosInstance, email: string) {
  await api.post('/auth/forgot-password', {email});
}

export async function resetPassword(
  api: AxiosInstance,
  request: Schemas['ResetPasswordRequest'],
) {
  return (await api.post<Session>('/auth/reset-password', request)).data;
}

export async function deleteAccount(
  api: AxiosInstance,
  request: Schemas['DeleteAccountRequest'],
) {
  await api.post('/auth/delete-account', request);
}

export async function fetchProfile(api: AxiosInstance, signal: AbortSignal) {
  return (await api.get<Profile>('/profile', {signal})).data;
}

export async function updateProfile(
  api: AxiosInstance,
  update: Schemas['ProfileUpdate'],
) {
  return (await api.patch<Profile>('/profile', update)).data;
}
