import { type ProfileInput, Refusal, type User } from '@carpool/common';
import { switchLanguage } from '../services/language-service';
import type { PickedPhoto } from '../services/photo-upload';
import {
  changeProfile,
  createProfile,
  uploadPhoto,
} from '../services/profile-service';
import { useSession } from '../stores/session.store';
import { useWrite, type Write } from './use-write';

interface SignUp {
  profile: ProfileInput;
  photo?: PickedPhoto;
}

/** An earlier try may have saved the profile, and then lost its reply or its photo. */
async function saveProfile(profile: ProfileInput): Promise<User> {
  try {
    return await createProfile(profile);
  } catch (error) {
    if (error instanceof Refusal && error.body.code === 'profile_exists') {
      return changeProfile(profile);
    }
    throw error;
  }
}

export function useFinishSignUp(): Write<SignUp, void> {
  return useWrite(async ({ profile, photo }) => {
    const saved = await saveProfile(profile);
    await useSession.setState({
      user: photo ? await uploadPhoto(photo) : saved,
    });
    await switchLanguage(profile.language);
  });
}
