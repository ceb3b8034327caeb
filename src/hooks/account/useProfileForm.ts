import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@meguricho/domain/users/user';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../contexts/ServicesContext';
import { encodeAvatar, saveProfile, type ProfileChanges } from '../../services/profile/saveProfile';

const profileFormSchema = z.object({ displayName: displayNameSchema });

/** The state of the form that creates a profile and the one that edits it. */
export function useProfileForm(uid: string, initialDisplayName: string) {
  const services = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: initialDisplayName },
  });
  const [avatar, setAvatar] = useState<ProfileChanges['avatar']>();
  const [avatarFailure, setAvatarFailure] = useState<'denied' | 'unreadable' | null>(null);
  const save = useMutation({
    mutationFn: (displayName: string) => saveProfile(services, uid, { displayName, avatar }),
  });

  async function pickAvatar() {
    setAvatarFailure(null);
    try {
      const result = await services.imageLibrary.pickImages(1);
      if (result.status === 'denied') setAvatarFailure('denied');
      if (result.status === 'picked' && result.images[0])
        setAvatar(await encodeAvatar(services, result.images[0].uri));
    } catch {
      setAvatarFailure('unreadable');
    }
  }

  return {
    control,
    avatar,
    avatarFailure,
    pickAvatar,
    removeAvatar: () => setAvatar(null),
    hasChanges: formState.isDirty || avatar !== undefined,
    saveStatus: save.status,
    submitForm: handleSubmit(({ displayName }) => save.mutate(displayName)),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
