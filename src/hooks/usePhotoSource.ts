import { useEffect, useState } from 'react';
import type { ImageSource } from '../platform/files';
import type { Runtime } from '../services/runtime';
import { useRuntime } from './useRuntime';
import { useIsOnline } from './useSystem';

export interface PhotoReference {
  /** `local` is a file of the photo store. The others name the credential that the server needs. */
  access: 'local' | 'public' | 'device' | 'staff';
  /** A file name for `local`, otherwise a path relative to the API root. */
  path: string;
}

interface PhotoState {
  /** Null while loading and after a failure. */
  source: ImageSource | null;
  hasFailed: boolean;
}

async function loadSource(
  { agent, device, platform }: Runtime,
  { access, path }: PhotoReference,
): Promise<ImageSource | null> {
  const url = platform.config.apiUrl + path;
  switch (access) {
    case 'local': {
      const uri = await platform.photos.getUri(path);
      return uri === null ? null : { uri };
    }
    case 'public':
      return { uri: url };
    case 'device': {
      const { deviceSecret } = await device.getCredentials();
      return platform.files.getAuthorizedImageSource(url, deviceSecret);
    }
    case 'staff':
      return agent.sendRequest(({ token }) => platform.files.getAuthorizedImageSource(url, token));
  }
}

const LOADING: PhotoState = { source: null, hasFailed: false };
const FAILED: PhotoState = { source: null, hasFailed: true };

/** The `Image` source of a report's photo. Pass `onError` to the `Image`. Reloads on reconnection. */
export function usePhotoSource({
  access,
  path,
}: PhotoReference): PhotoState & { onError: () => void; retry: () => void } {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [state, setState] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadSource(runtime, { access, path }).then(
      source => isCurrent && setState({ source, hasFailed: source === null }),
      // A photo that is already shown stays when the network is lost.
      () => isCurrent && setState(previous => (previous.source ? previous : FAILED)),
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, access, path, isOnline, attemptCount]);

  return {
    ...state,
    onError: () => setState(FAILED),
    retry: () => {
      setState(LOADING);
      setAttemptCount(attemptCount + 1);
    },
  };
}
