import { useState } from 'react';
import { Image, type ImageProps } from './image';

interface RetryingImageProps {
  uri: string | undefined;
  contentFit: ImageProps['contentFit'];
  isOnline: boolean;
}

/** A decorative image that fills its parent. After a failure, a change of `uri` or `isOnline` requests it again. */
export function RetryingImage({ uri, contentFit, isOnline }: RetryingImageProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState({ uri, isOnline });
  if (attempt.uri !== uri || attempt.isOnline !== isOnline) {
    setAttempt({ uri, isOnline });
    setHasFailed(false);
  }

  if (uri === undefined || hasFailed) return null;
  return <Image source={{ uri }} contentFit={contentFit} onError={() => setHasFailed(true)} />;
}
