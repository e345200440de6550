import { useEffect, useImperativeHandle, useRef } from 'react';
import type { CameraPreviewProps } from '../../ports/camera';

export function CameraPreview({ ref, facing, onReady, onUnavailable }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    let isMounted = true;
    async function startCamera(): Promise<MediaStream> {
      const facingMode = facing === 'front' ? 'user' : 'environment';
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode, width: 1920, height: 1440 },
      });
      if (isMounted && videoRef.current) videoRef.current.srcObject = stream;
      return stream;
    }
    const pendingStream = startCamera().catch(() => {
      if (isMounted) onUnavailable();
    });
    return () => {
      isMounted = false;
      void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [facing, onUnavailable]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('takePhoto was called before the video element mounted');
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    },
  }));

  // The preview of a selfie is mirrored, as on a phone. The photo is not, so that signs read correctly.
  const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  );
}
