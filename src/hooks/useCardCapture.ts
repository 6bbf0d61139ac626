import {
  API_LIMITS,
  cropProblem,
  measureCard,
  PHOTO_LIMIT_MESSAGE,
  wholePhoto,
  type CardMeasurement,
  type Crop,
} from '@mistmark/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Photo } from '@/services/contracts';
import { photoEditor } from '@/services/photoEditor';
import { pickPhoto, type PhotoSource } from '@/services/photoPicker';
import { captureMoved } from '@/store/activitySlice';
import { useAppDispatch } from '@/store/hooks';
import { attachPhoto, discardPhoto } from '@/store/records/cardEdits';
import type { LocalCard } from '@/store/records/localRows';

import { useSave } from './useSave';

const NOT_A_PHOTO = 'That file is not a photo that can be opened. Choose a JPEG or PNG.';
const NO_CAMERA = {
  denied:
    'Camera access is off for Mistmark. Choose a photo from your library, or allow the camera in Settings.',
  unavailable: 'No photo came from the camera. Choose one from your library instead.',
};

export interface CardResult {
  cutOut: Photo;
  measurement: CardMeasurement;
}

interface Work {
  photo: Photo;
  crop: Crop;
  result?: CardResult;
}

export interface CardCapture {
  /** Null until there is a photo to crop. */
  work: Work | null;
  isBusy: boolean;
  problem: string | undefined;
  pick(source: PhotoSource): void;
  resume(uri: string): void;
  setCrop(crop: Crop): void;
  analyse(): void;
  accept(onAccepted: () => void): void;
  retake(): void;
}

function fail(message: string): never {
  throw new Error(message);
}

async function openPhoto(uri: string): Promise<Work> {
  const photo = await photoEditor.upright(uri).catch(() => fail(NOT_A_PHOTO));
  return { photo, crop: wholePhoto(photo) };
}

async function measureCrop({ photo, crop }: Work): Promise<Work> {
  const problem = cropProblem(crop);
  if (problem !== null) fail(problem);
  const cut = await photoEditor
    .cutOut(photo, crop)
    .catch(() => fail('The photo could not be read. Retake it.'));
  return { photo, crop, result: { cutOut: cut.photo, measurement: measureCard(cut.pixels) } };
}

export function useCardCapture(card: LocalCard): CardCapture {
  const dispatch = useAppDispatch();
  const [work, setWork] = useState<Work | null>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (step: () => Promise<Work | null>) => step().then(setWork),
  });
  const { save, isSaving } = useSave();

  useEffect(() => {
    dispatch(captureMoved(card.id));
    return () => void dispatch(captureMoved(null));
  }, [card.id, dispatch]);

  async function pickAndKeep(source: PhotoSource): Promise<Work | null> {
    const picked = await pickPhoto(source);
    if (picked === 'cancelled') return null;
    if (typeof picked === 'string') fail(source === 'camera' ? NO_CAMERA[picked] : NOT_A_PHOTO);
    // Checked before decoding, which allocates 4 bytes per pixel.
    if (picked.width * picked.height > API_LIMITS.imagePixels) fail(PHOTO_LIMIT_MESSAGE);
    const opened = await openPhoto(picked.uri);
    // An accepted result, and its photo, stay until another is accepted.
    if (card.status !== 'analysed') await save(attachPhoto(card, opened.photo.uri));
    return opened;
  }

  return {
    work,
    isBusy: isPending || isSaving,
    problem: error?.message,
    pick: (source) => mutate(() => pickAndKeep(source)),
    resume: (uri) => mutate(() => openPhoto(uri)),
    setCrop(crop) {
      if (error) reset();
      setWork(work && { photo: work.photo, crop });
    },
    analyse: () => work && mutate(() => measureCrop(work)),
    accept(onAccepted) {
      if (!work?.result) return;
      const { cutOut, measurement } = work.result;
      void save(
        attachPhoto(card, cutOut.uri, {
          crop: work.crop,
          actualCoveragePct: measurement.coveragePct,
        }),
        onAccepted,
      );
    },
    retake() {
      reset();
      setWork(null);
      if (card.status === 'photographed') void save(discardPhoto(card));
    },
  };
}
