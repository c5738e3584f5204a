import type { ProfileInput, User } from '@carpool/common';
import { api } from './api';
import { type PickedPhoto, toUploadPart } from './photo-upload';

export function createProfile(profile: ProfileInput): Promise<User> {
  return api.post('/me', profile);
}

export function fetchProfile(): Promise<User> {
  return api.get('/me');
}

export function changeProfile(patch: Partial<ProfileInput>): Promise<User> {
  return api.patch('/me', patch);
}

export function uploadPhoto(photo: PickedPhoto): Promise<User> {
  const form = new FormData();
  form.append('photo', toUploadPart(photo));
  return api.put('/me/photo', form);
}

export function removePhoto(): Promise<User> {
  return api.delete('/me/photo');
}
